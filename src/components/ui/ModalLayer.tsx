import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';

interface Props {
  accessibilityLabel: string;
  /** Called for Android's Back. */
  onRequestClose(): void;
  /** Omit it where a stray tap outside would lose something. */
  onScrimPress?(): void;
  children: ReactNode;
}

/** A dimmed window above the whole app, whose content stays clear of the keyboard. */
export function ModalLayer({
  accessibilityLabel,
  onRequestClose,
  onScrimPress,
  children,
}: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={accessibilityLabel}
      onRequestClose={onRequestClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onScrimPress}
        className="absolute inset-0 bg-scrim"
      />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'box-none' } });
