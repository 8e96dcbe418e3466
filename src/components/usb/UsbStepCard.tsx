import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UsbStep } from '@/domain/usb/usbSteps';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SystemPage } from '@/services/types';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { StepNumber } from '../ui/StepNumber';
import { TitledText } from '../ui/TitledText';
import type { Tone } from '../ui/tones';

const SYSTEM_PAGES = { developerMode: 'deviceInfo', debugging: 'developerOptions' } as const;

interface Props {
  step: UsbStep;
  number: number;
  stepCount: number;
  isCurrent: boolean;
  hasFailed: boolean;
  isDense: boolean;
  onOpenPage(page: SystemPage): void;
}

export function UsbStepCard({
  step: { id, status },
  number,
  stepCount,
  isCurrent,
  hasFailed,
  isDense,
  onOpenPage,
}: Props): ReactElement {
  const { t } = useTranslation('usb');
  const isSetting = id === 'developerMode' || id === 'debugging';

  function getDescription(): string {
    if (status === 'done') return t('done');
    const instruction = t(`steps.${id}.instruction`);
    if (!hasFailed) return instruction;
    const isUnverifiable = isSetting && status === 'unknown';
    return isUnverifiable ? t('unverifiable', { instruction }) : t(`steps.${id}.failure`);
  }

  function getTone(): Tone {
    if (status === 'done') return 'success';
    if (hasFailed) return 'warning';
    return isCurrent ? 'accent' : 'neutral';
  }

  const title = t(`steps.${id}.title`);
  const description = getDescription();
  const accessibilityLabel = t('stepLabel', { number, total: stepCount, title, description });
  useAnnouncement(hasFailed ? accessibilityLabel : null);
  const action =
    isSetting && status !== 'done'
      ? { label: t(`steps.${id}.action`), openPage: () => onOpenPage(SYSTEM_PAGES[id]) }
      : null;
  const colorClassName = hasFailed ? 'border-warning bg-warning-tint' : 'border-border bg-card';

  return (
    <View
      className={`grow justify-center gap-3 rounded-card border px-5 ${isDense ? 'py-2.5' : 'py-4'} ${colorClassName}`}
    >
      <View className="flex-row items-center gap-4">
        <View
          accessible
          role="group"
          aria-label={accessibilityLabel}
          className="flex-1 flex-row items-center gap-4"
        >
          <StepNumber number={number} tone={getTone()} />
          <TitledText title={title} description={description} />
        </View>
        {action && !isCurrent && (
          <IconButton
            icon="open-outline"
            accessibilityLabel={action.label}
            onPress={action.openPage}
          />
        )}
      </View>
      {action && isCurrent && (
        <Button
          label={action.label}
          icon="open-outline"
          onPress={action.openPage}
          className="ml-13 self-start"
        />
      )}
    </View>
  );
}
