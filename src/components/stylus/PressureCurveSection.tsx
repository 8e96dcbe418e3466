import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PRESSURE_CURVES } from '@/domain/storage/preferences';
import type { PenTester } from '@/hooks/penTester';
import { useStylusOptions } from '@/hooks/useStylusOptions';

import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { Text } from '../ui/Text';

import { OptionSection } from './OptionSection';
import { PenTestSurface } from './PenTestSurface';
import { PressureCurvePlot } from './PressureCurvePlot';

interface Props {
  tester: PenTester;
  /** Feeds `tester` from the plot, where there is no canvas. */
  isPlotTestSurface?: boolean;
  /** Layout classes only. */
  className?: string;
}

export function PressureCurveSection({
  tester,
  isPlotTestSurface = false,
  className,
}: Props): ReactElement {
  const { t } = useTranslation('stylus');
  const { preferences, updatePreferences } = useStylusOptions();
  const curve = preferences.pressureCurve;
  return (
    <OptionSection label={t('curve.title')} className={className}>
      <Card className="grow gap-3 px-5 pb-4 pt-3">
        <ChipGroup
          accessibilityLabel={t('curve.title')}
          options={PRESSURE_CURVES.map((value) => ({ value, label: t(`curve.${value}.label`) }))}
          selectedValue={curve}
          onSelect={(pressureCurve) => void updatePreferences({ pressureCurve })}
        />
        <View
          className={`grow overflow-hidden rounded-button bg-panel ${isPlotTestSurface ? 'min-h-44' : 'min-h-22'}`}
        >
          <PressureCurvePlot curve={curve} tester={tester} />
          {isPlotTestSurface && <PenTestSurface tester={tester} />}
        </View>
        <View>
          <Text variant="caption" color="secondary">
            {t(`curve.${curve}.description`)}
          </Text>
          <Text variant="caption" color="muted">
            {t(isPlotTestSurface ? 'curve.plotHint' : 'curve.canvasHint')}
          </Text>
        </View>
      </Card>
    </OptionSection>
  );
}
