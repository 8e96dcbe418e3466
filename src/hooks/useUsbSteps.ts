import { useStore } from 'zustand';

import { isPendingSession } from '@/domain/session/sessionStates';
import { findBlockingStep, getUsbSteps, type UsbStep, type UsbStepId } from '@/domain/usb/usbSteps';
import { useServices } from '@/providers/ServicesProvider';
import { useStores } from '@/providers/StoresProvider';
import type { SystemPage } from '@/services/types';

import { type UsbCheckControls, useUsbCheck } from './useUsbCheck';
import { useUsbStatus } from './useUsbStatus';

interface UsbStepsModel extends UsbCheckControls {
  steps: UsbStep[];
  isLinkUp: boolean;
  /** The step to work on now. Undefined once the link is up. */
  currentStepId: UsbStepId | undefined;
  /** True while the current step is the one that the last check failed on. */
  hasCurrentStepFailed: boolean;
  openSystemPage(page: SystemPage): void;
}

export function useUsbSteps(): UsbStepsModel {
  const { systemUi } = useServices();
  const isLinkUp = useStore(
    useStores().session,
    ({ session }) => isPendingSession(session) && session.transport === 'usb',
  );
  const steps = getUsbSteps(useUsbStatus(), isLinkUp);
  const controls = useUsbCheck();
  const { check } = controls;
  const currentStepId = findBlockingStep(steps)?.id;
  return {
    ...controls,
    steps,
    isLinkUp,
    currentStepId,
    hasCurrentStepFailed: check.phase === 'timedOut' && check.failedStep?.id === currentStepId,
    openSystemPage: (page) => systemUi.openSystemPage(page),
  };
}
