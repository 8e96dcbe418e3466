import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { PenTester } from '@/hooks/penTester';

import { Text } from '../ui/Text';

/** The canvas width that fits the four readouts in one row, at a font scale of 1. */
const ONE_ROW_WIDTH_DP = 340;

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

  // Fixed widths, so that a changing value never moves its neighbors.
  const readouts = [
    {
      name: 'pressure',
      columnWidth: '23%',
      value: formatValue('percent', (reading.pressure ?? 0) * 100),
    },
    { name: 'tilt', columnWidth: '18%', value: formatValue('degrees', reading.leanDeg) },
    { name: 'pen', columnWidth: '31%', value: t(`readouts.states.${reading.state}`) },
    { name: 'sampleRate', columnWidth: '27%', value: formatValue('hertz', reading.sampleRateHz) },
  ] as const;
  const isOneRow = canvasWidthDp >= ONE_ROW_WIDTH_DP * fontScale;
  return (
    <View className="flex-row flex-wrap gap-y-2 py-3.5 pl-5">
      {readouts.map(({ name, columnWidth, value }) => (
        <View key={name} accessible style={{ width: isOneRow ? columnWidth : '49%' }}>
          <Text variant="subheading" isTabular numberOfLines={1}>
            {value}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {t(`readouts.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
