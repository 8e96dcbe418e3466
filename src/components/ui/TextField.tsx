import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, fontFamilies, typeScale } from '@/theme/tokens';

import { Text } from './Text';

/** The accent at 40% opacity. Android paints it as given, and text on the solid accent is too faint. */
const SELECTION_COLOR = `${colors['accent-fill']}66`;

interface Props {
  label: string;
  value: string;
  /** Shown under the field while `error` is null. */
  hint: string;
  error: string | null;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** A one-line field that takes the focus on mount. */
export function TextField({
  label,
  value,
  hint,
  error,
  onChangeText,
  onSubmit,
}: Props): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-2">
      <Text variant="label" color="accent">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        // In landscape the keyboard would otherwise cover the field's error with its own editor.
        disableFullscreenUI
        returnKeyType="done"
        submitBehavior="submit"
        selectionColor={SELECTION_COLOR}
        cursorColor={colors['accent-fill']}
        selectionHandleColor={colors['accent-fill']}
        className={`min-h-13 rounded-button border-2 bg-panel px-4 ${error === null ? 'border-accent-fill' : 'border-error'}`}
        style={styles.input}
      />
      <Text variant="caption" color={error === null ? 'muted' : 'error'}>
        {error ?? hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    color: colors.primary,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
