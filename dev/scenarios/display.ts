import { seedPairing } from '../seedStorage';

import { pairedProScenario, pairedScenario } from './pairing';
import type { Scenario } from './types';

export const displayScenarios = {
  paired: pairedScenario,
  'paired-pro': pairedProScenario,
  'first-stream': (simulation) => seedPairing(simulation),
  'weak-network': async (simulation) => {
    await pairedScenario(simulation);
    simulation.fakeHost.setLatency(220);
  },
  'no-screen-recording': async (simulation) => {
    await pairedScenario(simulation);
    simulation.fakeHost.setHostStatus({ isCapturePermitted: false });
  },
  'no-accessibility': async (simulation) => {
    await pairedProScenario(simulation);
    simulation.fakeHost.setHostStatus({ isInputPermitted: false });
  },
  'waiting-for-picture': async (simulation) => {
    await pairedScenario(simulation);
    simulation.services.videoDecoder.decode = () => true;
  },
} satisfies Record<string, Scenario>;
