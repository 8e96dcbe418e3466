import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

interface Props {
  /** Layout classes only. If the card grows, its rows share the extra height. */
  className?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ className = '', children }: Props): ReactElement {
  return (
    <Card className={`px-5 ${className}`}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={index}
          className={`grow justify-center ${index === 0 ? '' : 'border-t border-border'}`}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}
