import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

import { FLOURISH_HEIGHT, FLOURISH_PATH, FLOURISH_WIDTH } from './flourishPath';
import { Illustration } from './Illustration';

export function Flourish(): ReactElement {
  return (
    <Illustration width={FLOURISH_WIDTH} height={FLOURISH_HEIGHT}>
      <Path d={FLOURISH_PATH} fill={colors.accent} />
    </Illustration>
  );
}
