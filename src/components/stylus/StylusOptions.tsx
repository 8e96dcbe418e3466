import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { usePenTester } from '@/hooks/usePenTester';

import { DrawingSwitches } from './DrawingSwitches';
import { PressureCurveSection } from './PressureCurveSection';

/** The options without the canvas, for a sheet over the stream. The plot itself senses the pen. */
export function StylusOptions(): ReactElement {
  const tester = usePenTester();
  const { isStacked } = useLayout();
  const columnClassName = isStacked ? '' : 'flex-1';
  return (
    <View className={`gap-4 ${isStacked ? 'flex-col' : 'flex-row'}`}>
      <PressureCurveSection tester={tester} isPlotTestSurface className={columnClassName} />
      <DrawingSwitches className={columnClassName} />
    </View>
  );
}
