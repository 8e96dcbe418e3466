import type { UsbStatus } from '@/domain/device/types';

import { seedPairing } from '../seedStorage';
import type { Simulation } from '../simulation';

import type { Scenario } from './types';

const DEBUGGING_ENABLED = { isDeveloperModeReported: true, isDebuggingReported: true };
const TABLET_READY = { ...DEBUGGING_ENABLED, isCableConnected: true };

function createUsbScenario(usbStatus: Partial<UsbStatus>): Scenario {
  return ({ fakeBilling, fakeDevice }) => {
    fakeBilling.grantSubscription();
    fakeDevice.setUsbStatus(usbStatus);
  };
}

async function connectCable(simulation: Simulation): Promise<void> {
  await createUsbScenario(TABLET_READY)(simulation);
  simulation.fakeLan.setUsbHost(simulation.fakeHost);
}

/** Each has Pro. */
export const usbScenarios = {
  'usb-no-developer-mode': createUsbScenario({}),
  'usb-no-debugging': createUsbScenario({ isDeveloperModeReported: true }),
  'usb-no-cable': createUsbScenario(DEBUGGING_ENABLED),
  'usb-unconfirmed': createUsbScenario(TABLET_READY),
  'usb-hidden-settings': createUsbScenario({ apiLevel: 37, isCableConnected: true }),
  'usb-linked': connectCable,
  'usb-linked-paired': async (simulation) => {
    await connectCable(simulation);
    await seedPairing(simulation, simulation.fakeHost, { autoConnect: false });
  },
} satisfies Record<string, Scenario>;
