import { screen } from '@testing-library/react-native';

import type { TestSimulation } from './createTestSimulation';
import { advanceUntil, pressControl, waitForText } from './renderApp';
import { waitForPicture } from './startStreaming';

export const HOST_NAME = 'Studio MacBook Pro';

export async function tapHost(name = HOST_NAME) {
  await waitForText(name);
  await pressControl(new RegExp(`^${name}`));
}

export async function openApprovalSheet() {
  await tapHost();
  await advanceUntil(() => screen.queryByTestId('pairing-code') !== null);
}

export async function pairAndStream({ fakeHost }: TestSimulation) {
  await openApprovalSheet();
  fakeHost.approvePairing();
  await waitForPicture();
}

/** Returns the storage keys and values that mention the simulated Mac. */
export function findStoredPairings({ fakeStorage, fakeHost }: TestSimulation) {
  return [...fakeStorage.entries].filter((entry) => entry.join().includes(fakeHost.fingerprint));
}
