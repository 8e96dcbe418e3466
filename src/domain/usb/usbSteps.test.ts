import type { UsbStatus } from '../device/types';

import { findBlockingStep, getUsbSteps } from './usbSteps';

const NOTHING_DONE: UsbStatus = {
  apiLevel: 36,
  isDeveloperModeReported: false,
  isDebuggingReported: false,
  isCableConnected: false,
};
const DEBUGGING_ENABLED = { isDeveloperModeReported: true, isDebuggingReported: true };

function getStatuses(changes: Partial<UsbStatus>, isLinkUp = false) {
  return getUsbSteps({ ...NOTHING_DONE, ...changes }, isLinkUp).map(({ status }) => status);
}

describe('getUsbSteps', () => {
  it('treats a setting reported as off as not done up to API 36', () => {
    expect(getStatuses({})).toEqual(['notDone', 'notDone', 'notDone', 'unknown']);
  });

  it('treats a setting reported as off as unknown from API 37', () => {
    expect(getStatuses({ apiLevel: 37 })).toEqual(['unknown', 'unknown', 'notDone', 'unknown']);
  });

  it('trusts a setting reported as on from API 37', () => {
    expect(getStatuses({ apiLevel: 37, isDeveloperModeReported: true })[0]).toBe('done');
  });

  it('does not ask for developer options while USB debugging is on', () => {
    expect(getStatuses({ isDebuggingReported: true })[0]).toBe('done');
  });

  it('marks every step done once the link is up', () => {
    expect(getStatuses({ apiLevel: 37 }, true)).toEqual(['done', 'done', 'done', 'done']);
  });
});

describe('findBlockingStep', () => {
  it.each([
    ['developerMode', 'when nothing is done', {}],
    ['debugging', 'when only developer options are on', { isDeveloperModeReported: true }],
    ['cable', 'when debugging is on', DEBUGGING_ENABLED],
    ['confirmation', 'when the tablet is ready', { ...DEBUGGING_ENABLED, isCableConnected: true }],
    ['cable', 'in preference to earlier unknown steps', { apiLevel: 37 }],
    ['developerMode', 'when no step is known to fail', { apiLevel: 37, isCableConnected: true }],
  ])('returns %s %s', (expected, _, changes) => {
    const steps = getUsbSteps({ ...NOTHING_DONE, ...changes }, false);
    expect(findBlockingStep(steps)?.id).toBe(expected);
  });

  it('returns no step once the link is up', () => {
    expect(findBlockingStep(getUsbSteps(NOTHING_DONE, true))).toBeUndefined();
  });
});
