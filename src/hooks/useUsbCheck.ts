import { useEffect, useState } from 'react';

import { startUsbCheck, USB_CHECK_TIMEOUT_MS } from '@/domain/usb/usbCheck';
import { findBlockingStep, getUsbSteps, type UsbStep } from '@/domain/usb/usbSteps';
import { useServices } from '@/providers/ServicesProvider';
import { useStores } from '@/providers/StoresProvider';

export type UsbCheck =
  | { phase: 'idle' }
  /** `endsAt` is in epoch milliseconds. */
  | { phase: 'checking'; endsAt: number }
  /** The app is in the background, where Android stops timers. */
  | { phase: 'suspended' }
  | { phase: 'timedOut'; failedStep: UsbStep | undefined };

export interface UsbCheckControls {
  check: UsbCheck;
  startCheck(): void;
  cancelCheck(): void;
}

const IDLE: UsbCheck = { phase: 'idle' };

function createRunningCheck(): UsbCheck {
  return { phase: 'checking', endsAt: Date.now() + USB_CHECK_TIMEOUT_MS };
}

/** Runs "Check connection". It stops on unmount, and restarts when the app returns to the front. */
export function useUsbCheck(): UsbCheckControls {
  const { device, systemUi } = useServices();
  const { sessionController } = useStores();
  const [check, setCheck] = useState<UsbCheck>(IDLE);

  useEffect(() => {
    if (check.phase !== 'checking') return;
    return startUsbCheck(sessionController, (isLinkUp) => {
      if (isLinkUp) return setCheck(IDLE);
      const failedStep = findBlockingStep(getUsbSteps(device.getUsbStatus(), false));
      setCheck({ phase: 'timedOut', failedStep });
      systemUi.playHaptic('error');
    });
  }, [check, device, sessionController, systemUi]);

  useEffect(() => {
    if (check.phase === 'idle') return;
    return device.on('foregroundChanged', (isForeground) =>
      setCheck(isForeground ? createRunningCheck() : { phase: 'suspended' }),
    );
  }, [check.phase, device]);

  return {
    check,
    startCheck: () => setCheck(createRunningCheck()),
    cancelCheck: () => setCheck(IDLE),
  };
}
