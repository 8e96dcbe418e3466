import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { usePenTester } from '@/hooks/usePenTester';

import { DrawingSwitches } from './DrawingSwitches';
import { PressureCurveSection } from './PressureCurveSection';
import { StylusTestCanvas } from './StylusTestCanvas';

/** Settings → Stylus. The curve stays beside or above the canvas, so its dot shows while drawing. */
export function StylusSettings(): ReactElement {
  const { isStacked, isShort } = useLayout();
  const tester = usePenTester();

  if (isStacked) {
    return (
      <ScrollView className="flex-1" contentContainerClassName="grow gap-4">
        <View className="flex-row gap-4">
          <PressureCurveSection tester={tester} className="min-w-76 flex-1" />
          <DrawingSwitches className="flex-1" />
        </View>
        <StylusTestCanvas tester={tester} className="min-h-60 grow" />
      </ScrollView>
    );
  }
  return (
    <View className={`flex-1 flex-row ${isShort ? 'gap-4' : 'gap-6'}`}>
      <View className="min-w-76 flex-[49]">
        <ScrollView persistentScrollbar contentContainerClassName="grow gap-4">
          <PressureCurveSection tester={tester} className="grow" />
          <DrawingSwitches />
        </ScrollView>
      </View>
      <StylusTestCanvas tester={tester} className="flex-[51]" />
    </View>
  );
}
