import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

interface Props {
  /** An icon tile, spinner or illustration. */
  graphic: ReactNode;
  title: string;
  message: string;
  /** Sets the message on a panel, for use over a picture. */
  hasPanel?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** A centered message that fills its parent and is announced to screen readers. */
export function FullScreenMessage({
  graphic,
  title,
  message,
  hasPanel = false,
  children,
}: Props): ReactElement {
  useAnnouncement(title);
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center p-6">
      <View
        className={`max-w-120 items-center gap-6 ${hasPanel ? 'rounded-panel border border-border bg-panel p-10' : ''}`}
      >
        {graphic}
        <View className="gap-2">
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          <Text color="secondary" className="text-center">
            {message}
          </Text>
        </View>
        {children}
      </View>
    </ScrollView>
  );
}
