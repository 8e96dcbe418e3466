import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

const BORDER_CLASS_NAMES: Record<Tone, string> = {
  neutral: 'border-border',
  accent: 'border-accent/30',
  success: 'border-success/30',
  warning: 'border-warning/30',
  error: 'border-error/30',
};

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  /** One short button beside the text, where a second line would cover too much. */
  inlineAction?: ReactNode;
  onDismiss?(): void;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** A status or error card. Screen readers announce it when it appears or its title changes. */
export function Notice({
  icon,
  tone,
  title,
  message,
  inlineAction,
  onDismiss,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  const hasActions = Children.toArray(children).length > 0;
  return (
    <View className={`gap-3 rounded-card border bg-card p-4 ${BORDER_CLASS_NAMES[tone]}`}>
      <View className="flex-row items-start gap-4">
        <IconTile icon={icon} tone={tone} />
        <View className="min-h-12 flex-1 justify-center gap-0.5">
          <Text variant="action">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="secondary">
              {message}
            </Text>
          )}
        </View>
        {inlineAction}
        {onDismiss && (
          <IconButton
            icon="close"
            accessibilityLabel={t('actions.dismiss')}
            onPress={onDismiss}
            isPlain
          />
        )}
      </View>
      {hasActions && <View className="flex-row flex-wrap gap-3 pl-16">{children}</View>}
    </View>
  );
}
