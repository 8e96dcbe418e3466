import type { UsbStatus } from '../device/types';

/** From this API level, Android can report both developer settings as off while they are on. */
const HIDDEN_SETTINGS_API_LEVEL = 37;

export type UsbStepId = 'developerMode' | 'debugging' | 'cable' | 'confirmation';

export interface UsbStep {
  id: UsbStepId;
  status: 'done' | 'notDone' | 'unknown';
}

/** Returns the setup steps in order. A link proves all of them, and nothing else proves the last. */
export function getUsbSteps(usbStatus: UsbStatus, isLinkUp: boolean): UsbStep[] {
  const { apiLevel, isDeveloperModeReported, isDebuggingReported, isCableConnected } = usbStatus;
  const unreportedStatus = apiLevel >= HIDDEN_SETTINGS_API_LEVEL ? 'unknown' : 'notDone';
  // Developer options are only the way to the debugging switch.
  const hasDeveloperMode = isDeveloperModeReported || isDebuggingReported;
  const steps: UsbStep[] = [
    { id: 'developerMode', status: hasDeveloperMode ? 'done' : unreportedStatus },
    { id: 'debugging', status: isDebuggingReported ? 'done' : unreportedStatus },
    { id: 'cable', status: isCableConnected ? 'done' : 'notDone' },
    { id: 'confirmation', status: 'unknown' },
  ];
  return isLinkUp ? steps.map(({ id }) => ({ id, status: 'done' })) : steps;
}

/** Returns the first step known to fail, else the first one not known to be done. */
export function findBlockingStep(steps: readonly UsbStep[]): UsbStep | undefined {
  return (
    steps.find(({ status }) => status === 'notDone') ??
    steps.find(({ status }) => status === 'unknown')
  );
}
