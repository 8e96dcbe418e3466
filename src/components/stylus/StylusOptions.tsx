import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePenTester } from '@/hooks/usePenTester';

import { DrawingSwitches } from './DrawingSwitches';
import { PressureCurveSection } from './PressureCurveSection';

/** The options without the canvas, for a sheet over the stream. The plot itself senses the pen. */
export function StylusOptions(): ReactElement {
  const tester = usePenTester();
  return (
    <View className="gap-4">
      <PressureCurveSection tester={tester} isPlotTestSurface />
      <DrawingSwitches />
    </View>
  );
}
