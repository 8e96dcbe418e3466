import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { Text } from './Text';

const PANEL_CLASS_NAME = 'grow items-center rounded-panel border border-border bg-panel';

interface Props {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The panel is the screen's only content, so it never makes room for another pane. */
  isFullPage?: boolean;
  /** Shown under the message. */
  children?: ReactNode;
}

/** An illustrated panel. Stacked above another pane in a low window, it shrinks to a banner. */
export function HeroPanel({
  illustration,
  title,
  message,
  isFullPage = false,
  children,
}: Props): ReactElement {
  const { isShort, isStacked, isTall } = useLayout();

  if (isStacked && !isTall && !isFullPage) {
    return (
      <View className={`${PANEL_CLASS_NAME} flex-row gap-6 p-5`}>
        <View className="w-1/3">{illustration}</View>
        <View className="flex-1 gap-1">
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {message}
          </Text>
          {children}
        </View>
      </View>
    );
  }

  return (
    <View className={`${PANEL_CLASS_NAME} justify-center ${isShort ? 'gap-5 p-6' : 'gap-8 p-10'}`}>
      <View className={`w-full ${isShort ? 'max-w-76' : 'max-w-120'}`}>{illustration}</View>
      <View className="max-w-96 gap-2">
        <Text role="heading" variant={isShort ? 'subheading' : 'heading'} className="text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
