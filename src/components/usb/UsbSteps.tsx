import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUsbSteps } from '@/hooks/useUsbSteps';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { TwoPanes } from '../ui/TwoPanes';
import { UsbCheckProgress } from './UsbCheckProgress';
import { UsbHero } from './UsbHero';
import { UsbStepCard } from './UsbStepCard';

export function UsbSteps(): ReactElement {
  const { t } = useTranslation('usb');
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
          onOpenPage={model.openSystemPage}
        />
      ))}
      {renderFooter()}
    </TwoPanes>
  );
}
