import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { PenTester } from '@/hooks/penTester';

import { Text } from '../ui/Text';

/** The canvas width that fits the four readouts in one row, at a font scale of 1. */
const ONE_ROW_WIDTH_DP = 420;

export function PenReadouts({ tester }: { tester: PenTester }): ReactElement {
  const { t } = useTranslation('stylus');
  const { fontScale } = useWindowDimensions();
  const reading = useStore(tester.store, (state) => state.reading);
  const canvasWidthDp = useStore(tester.store, (state) => state.surfaceRectDp.width);

  function formatValue(unit: 'percent' | 'degrees' | 'hertz', value: number | null): string {
    return value === null
      ? t('readouts.none')
      : t(`readouts.${unit}`, { value: Math.round(value) });
  }

  const readouts = [
    { label: t('readouts.pressure'), value: formatValue('percent', (reading.pressure ?? 0) * 100) },
    { label: t('readouts.tilt'), value: formatValue('degrees', reading.leanDeg) },
    { label: t('readouts.pen'), value: t(`readouts.states.${reading.state}`) },
    { label: t('readouts.sampleRate'), value: formatValue('hertz', reading.sampleRateHz) },
  ];
  const widthClassName = canvasWidthDp >= ONE_ROW_WIDTH_DP * fontScale ? 'w-1/4' : 'w-1/2';
  return (
    <View className="flex-row flex-wrap gap-y-2 py-3.5 pl-5">
      {readouts.map(({ label, value }) => (
        <View key={label} accessible className={widthClassName}>
          <Text variant="subheading" isTabular numberOfLines={1}>
            {value}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
