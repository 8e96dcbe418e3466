import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  label: string;
  /** Shown at the right end of the label's line. */
  accessory?: ReactNode;
  /** Layout classes only. */
  className?: string;
  children: ReactNode;
}

export function Section({ label, accessory, className = '', children }: Props): ReactElement {
  return (
    <View className={`gap-2 ${className}`}>
      <View className="min-h-6 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="label" color="accent" className="shrink">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}
