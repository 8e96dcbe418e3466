import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isDensePane, usePaneSize } from '@/hooks/usePaneSize';
import { useUsbSteps } from '@/hooks/useUsbSteps';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TwoPanes } from '../ui/TwoPanes';

import { UsbCheckProgress } from './UsbCheckProgress';
import { UsbHero } from './UsbHero';
import { UsbStepCard } from './UsbStepCard';

export function UsbSteps(): ReactElement {
  const { t } = useTranslation('usb');
  const isDense = isDensePane(usePaneSize());
  const model = useUsbSteps();
  const { steps, check, isLinkUp, currentStepId, hasCurrentStepFailed } = model;
  const unlinkedState = hasCurrentStepFailed ? 'timedOut' : 'idle';

  function renderFooter(): ReactElement {
    if (isLinkUp) return <Notice icon="flash" tone="success" title={t('check.connected')} />;
    if (check.phase === 'checking') {
      return <UsbCheckProgress endsAt={check.endsAt} onCancel={model.cancelCheck} />;
    }
    return (
      <Button label={t('check.action')} variant="primary" isLarge onPress={model.startCheck} />
    );
  }

  return (
    <TwoPanes hero={<UsbHero state={isLinkUp ? 'connected' : unlinkedState} />}>
      {steps.map((step, index) => (
        <UsbStepCard
          key={step.id}
          step={step}
          number={index + 1}
          stepCount={steps.length}
          isCurrent={step.id === currentStepId}
          hasFailed={step.id === currentStepId && hasCurrentStepFailed}
          isDense={isDense}
          onOpenPage={model.openSystemPage}
        />
      ))}
      {!isDense && (
        <View className="flex-row items-center gap-4 px-5 py-3">
          <View className="w-9 items-center">
            <Icon name="shield-checkmark-outline" color="muted" />
          </View>
          <Text variant="caption" color="muted" className="flex-1">
            {t('safetyNote')}
          </Text>
        </View>
      )}
      {renderFooter()}
    </TwoPanes>
  );
}
