import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/useLayout';

import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Shown at the right end of the header. */
  accessory?: ReactNode;
  /** Marks a screen outside the tabs, which has a Back button and clears the navigation bar. */
  onBack?(): void;
  /** Fills the space under the header, and must scroll whatever can overflow. */
  children: ReactNode;
}

export function Screen({ title, subtitle, accessory, onBack, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isCompact, isShort } = useLayout();
  const sidePaddingDp = isCompact ? 24 : 56;
  const verticalPaddingDp = isShort ? 16 : 24;
  return (
    <View className="flex-1 bg-background">
      <Backdrop />
      <View
        className="flex-1"
        style={{
          gap: verticalPaddingDp,
          paddingTop: Math.max(insets.top + 8, isShort ? 20 : 40),
          paddingBottom: verticalPaddingDp + (onBack ? insets.bottom : 0),
          paddingLeft: insets.left + sidePaddingDp,
          paddingRight: insets.right + sidePaddingDp,
        }}
      >
        <View className="flex-row items-start gap-4">
          {onBack && (
            <IconButton icon="arrow-back" accessibilityLabel={t('actions.back')} onPress={onBack} />
          )}
          <View className="flex-1">
            <Text role="heading" variant="title" numberOfLines={1} className="py-1">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" color="muted" className="-mt-1">
                {subtitle}
              </Text>
            )}
          </View>
          <View className="min-h-12 justify-center">{accessory}</View>
        </View>
        {children}
      </View>
    </View>
  );
}
