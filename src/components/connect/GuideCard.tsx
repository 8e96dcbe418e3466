import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { StepNumber } from '../ui/StepNumber';
import { Text } from '../ui/Text';
import { TitledText } from '../ui/TitledText';
import type { Tone } from '../ui/tones';

interface Props {
  /** The catalog entry that has the title, message and steps. */
  guide: 'hotspot' | 'noNetwork' | 'permissionRequest' | 'permissionDenied';
  icon: IconName;
  tone?: Tone;
  /** The button that starts the steps. */
  children: ReactNode;
}

export function GuideCard({ guide, icon, tone, children }: Props): ReactElement {
  const { t } = useTranslation('connect');
  const { isShort } = useLayout();
  const steps = t(`${guide}.steps`, { returnObjects: true });
  return (
    <Card className={`grow ${isShort ? 'px-5 py-4' : 'p-6'}`}>
      <View className="flex-row items-center gap-4 pb-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text variant="subheading">{t(`${guide}.title`)}</Text>
          <Text variant="caption" color="muted">
            {t(`${guide}.message`)}
          </Text>
        </View>
      </View>
      {steps.map(({ title, description }, index) => (
        <View key={title} className="grow flex-row items-center gap-4 border-t border-border py-2">
          <View className="w-12 items-center">
            <StepNumber number={index + 1} />
          </View>
          <TitledText title={title} description={description} />
        </View>
      ))}
      <View className="pt-2">{children}</View>
    </Card>
  );
}
