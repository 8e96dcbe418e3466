import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { EMPTY_RECT, type Size } from '@/domain/input/pictureMapping';
import { applyPressureCurve, invertPressureCurve } from '@/domain/input/pressureCurve';
import { PRESSURE_CURVES, type PressureCurve } from '@/domain/storage/preferences';
import type { PenTester } from '@/hooks/penTester';
import { colors } from '@/theme/tokens';

import { Text } from '../ui/Text';

/** Leaves room for the dot at both ends of the curve. */
const PADDING_DP = 16;
const DOT_SIZE_DP = 24;
const CURVE_SEGMENT_COUNT = 48;
const GRID_FRACTIONS = [0.25, 0.5, 0.75];

function projectPoint(rawPressure: number, pressure: number, size: Size): [number, number] {
  return [
    PADDING_DP + rawPressure * (size.width - 2 * PADDING_DP),
    PADDING_DP + (1 - pressure) * (size.height - 2 * PADDING_DP),
  ];
}

function buildCurvePath(curve: PressureCurve, size: Size): string {
  const points = Array.from({ length: CURVE_SEGMENT_COUNT + 1 }, (_, index) => {
    // Squaring puts more points near zero, where the curves bend most.
    const rawPressure = (index / CURVE_SEGMENT_COUNT) ** 2;
    return projectPoint(rawPressure, applyPressureCurve(rawPressure, curve), size);
  });
  return `M${points.join('L')}`;
}

function buildGridPath(size: Size): string {
  return GRID_FRACTIONS.map(
    (fraction) =>
      `M${projectPoint(fraction, 0, size)}L${projectPoint(fraction, 1, size)}` +
      `M${projectPoint(0, fraction, size)}L${projectPoint(1, fraction, size)}`,
  ).join('');
}

interface Props {
  curve: PressureCurve;
  tester: PenTester;
}

/** A view of its own, so that following the pen does not repaint the plot's `Svg`. */
function PressureDot({ curve, tester, size }: Props & { size: Size }): ReactElement {
  const pressure = useStore(tester.store, (state) => state.reading.pressure ?? 0);
  const [x, y] = projectPoint(invertPressureCurve(pressure, curve), pressure, size);
  const transform = [{ translateX: x - DOT_SIZE_DP / 2 }, { translateY: y - DOT_SIZE_DP / 2 }];
  return (
    <View
      testID="pressure-dot"
      className="absolute items-center justify-center rounded-full bg-accent/25"
      style={{ width: DOT_SIZE_DP, height: DOT_SIZE_DP, transform }}
    >
      <View className="h-2.5 w-2.5 rounded-full bg-primary" />
    </View>
  );
}

/** Fills its parent with the three curves, `curve` highlighted, and a dot at the pen's pressure. */
export function PressureCurvePlot({ curve, tester }: Props): ReactElement {
  const { t } = useTranslation('stylus');
  const [size, setSize] = useState<Size>(EMPTY_RECT);
  const curvePath = buildCurvePath(curve, size);
  const otherCurves = PRESSURE_CURVES.filter((otherCurve) => otherCurve !== curve);
  return (
    <View
      accessible
      role="img"
      aria-label={t('curve.plotLabel', { curve: t(`curve.${curve}.label`) })}
      className="absolute inset-0"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size.width > 0 && (
        <>
          <Svg width={size.width} height={size.height} fill="none">
            <Path d={buildGridPath(size)} stroke={colors.raised} />
            <Path d={`${curvePath}L${projectPoint(1, 0, size)}Z`} fill={colors['accent-tint']} />
            <Path
              d={otherCurves.map((otherCurve) => buildCurvePath(otherCurve, size)).join('')}
              stroke={colors.track}
              strokeWidth={1.5}
            />
            <Path
              d={curvePath}
              stroke={colors['accent-fill']}
              strokeWidth={3}
              strokeLinecap="round"
            />
          </Svg>
          <PressureDot curve={curve} tester={tester} size={size} />
        </>
      )}
      <Text variant="small" color="muted" className="absolute left-4 top-3">
        {t('curve.outputAxis')}
      </Text>
      <Text variant="small" color="muted" className="absolute bottom-5 right-6">
        {t('curve.inputAxis')}
      </Text>
    </View>
  );
}
