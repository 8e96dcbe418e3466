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
  crash: ({ services }) => {
    services.getLocale = () => {
      throw new Error('getLocale throws in the crash scenario');
    };
  },
} satisfies Record<string, Scenario>;
