import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { type ColorName, colors } from '@/theme/tokens';

interface Props {
  color?: ColorName;
  isLarge?: boolean;
}

/** Decorative: the text beside it says what is in progress. */
export function Spinner({ color = 'accent', isLarge = false }: Props): ReactElement {
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} size={isLarge ? 'large' : 'small'} />
    </View>
  );
}
