import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  title: string;
  description?: string;
}

/** The text block of a row: fills the width between the row's leading and trailing parts. */
export function TitledText({ title, description }: Props): ReactElement {
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="emphasis">{title}</Text>
      {description !== undefined && (
        <Text variant="caption" color="muted">
          {description}
        </Text>
      )}
    </View>
  );
}
