import { seedPairing, seedPreferences } from '../seedStorage';

import type { Scenario } from './types';

/** A returning user whose Mac connects automatically. */
export const pairedScenario: Scenario = async (simulation) => {
  await seedPairing(simulation);
  await seedPreferences(simulation, { displayTipShown: true });
};

export const pairedProScenario: Scenario = async (simulation) => {
  await pairedScenario(simulation);
  simulation.fakeBilling.grantSubscription();
};
