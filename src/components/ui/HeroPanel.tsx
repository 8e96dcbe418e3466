import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { Text } from './Text';

interface Props {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Shown under the message. */
  children?: ReactNode;
}

/** A large panel with a centered illustration, for the left pane and for empty states. */
export function HeroPanel({ illustration, title, message, children }: Props): ReactElement {
  const { isShort, isStacked } = useLayout();
  const isDense = isShort || isStacked;
  return (
    <View
      className={`grow items-center justify-center rounded-panel border border-border bg-panel ${isDense ? 'gap-5 p-6' : 'gap-8 p-10'}`}
    >
      <View className={`w-full ${isDense ? 'max-w-76' : 'max-w-120'}`}>{illustration}</View>
      <View className="max-w-96 gap-2">
        <Text role="heading" variant="heading" className="text-center">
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
