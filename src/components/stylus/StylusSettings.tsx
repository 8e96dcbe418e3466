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
          <PressureCurveSection tester={tester} className="grow basis-76" />
          <DrawingSwitches className="shrink grow basis-76" />
        </View>
        <StylusTestCanvas tester={tester} className="min-h-60 grow" />
      </ScrollView>
    );
  }
  return (
    <View className={`flex-1 flex-row ${isShort ? 'gap-4' : 'gap-6'}`}>
      <View className="grow basis-76">
        <ScrollView persistentScrollbar contentContainerClassName="grow gap-4">
          <PressureCurveSection tester={tester} className="grow" />
          <DrawingSwitches />
        </ScrollView>
      </View>
      <StylusTestCanvas tester={tester} className="shrink grow basis-80" />
    </View>
  );
}
