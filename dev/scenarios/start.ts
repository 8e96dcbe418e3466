import { seedPairing } from '../seedStorage';

import { pairedScenario } from './pairing';
import type { Scenario } from './types';

export const startScenarios = {
  'key-store-unavailable': ({ fakeKeyStore }) => {
    fakeKeyStore.isReadFailing = true;
  },
  'storage-unavailable': ({ fakeStorage }) => {
    fakeStorage.isReadFailing = true;
  },
  'newer-format': async (simulation) => {
    await pairedScenario(simulation);
    const { entries } = simulation.fakeStorage;
    for (const [key, text] of entries) {
      entries.set(key, JSON.stringify({ ...JSON.parse(text), formatVersion: 2 }));
    }
  },
  crash: async (simulation) => {
    // The row of a paired Mac formats a date.
    await seedPairing(simulation, simulation.fakeHost, { autoConnect: false });
    simulation.services.getLocale = () => {
      throw new Error('getLocale throws in the crash scenario');
    };
  },
} satisfies Record<string, Scenario>;
