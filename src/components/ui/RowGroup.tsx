import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="px-5">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index === 0 ? '' : 'border-t border-border'}>
          {row}
        </View>
      ))}
    </Card>
  );
}
