import { isActiveSession } from '@/domain/session/sessionStates';
import { loadStores } from '@/stores/loadStores';
import type { Stores } from '@/stores/types';

import { seedPairing } from '../../dev/seedStorage';
import { APPEAR_DELAY_MS } from '../../dev/simulation';

import { advanceTimers } from './advanceTimers';
import { createTestSimulation, type TestSimulation } from './createTestSimulation';

const launchedStores: Stores[] = [];

afterEach(() => {
  launchedStores.splice(0).forEach((stores) => stores.dispose());
  jest.clearAllTimers();
});

/** Returns a simulation under fake timers whose Mac has appeared and whose decoder has a surface. */
export async function startSimulation() {
  jest.useFakeTimers({ now: new Date('2027-03-10T12:00:00Z') });
  const simulation = createTestSimulation();
  simulation.fakeDecoder.setSurface(true);
  await advanceTimers(APPEAR_DELAY_MS);
  return simulation;
}

/** Adds a Mac and waits until it advertises itself. */
export async function addVisibleHost(
  simulation: TestSimulation,
  ...args: Parameters<TestSimulation['addHost']>
) {
  const host = simulation.addHost(...args);
  await advanceTimers(APPEAR_DELAY_MS);
  return host;
}

/** Starts the app's state without React, with Connect in front and the first query answered. */
export async function launchStores(simulation: TestSimulation) {
  const stores = await loadStores(simulation.services);
  launchedStores.push(stores);
  const controller = stores.sessionController;
  let leaveConnect: (() => void) | null = controller.showHostList('connect');

  function setConnectInFront(isInFront: boolean) {
    if (isInFront === (leaveConnect !== null)) return;
    leaveConnect?.();
    leaveConnect = isInFront ? controller.showHostList('connect') : null;
  }

  // As in the app, Display covers Connect while there is a stream.
  let hadStream = false;
  stores.session.subscribe(({ session }) => {
    const hasStream = isActiveSession(session);
    if (hasStream !== hadStream) void Promise.resolve().then(() => setConnectInFront(!hasStream));
    hadStream = hasStream;
  });
  await advanceTimers(0);

  return {
    ...simulation,
    stores,
    controller,
    setConnectInFront,
    getSession: () => stores.session.getState().session,
    getStatistics: () => stores.session.getState().statistics,
    getPairedHosts: () => stores.pairedHosts.getState().hosts,
    async tapHost(host = simulation.fakeHost) {
      controller.connectToHost(host.fingerprint);
      await advanceTimers(0);
    },
    /** Emits a network change that leaves Wi-Fi as it is. */
    async changeNetwork() {
      simulation.fakeLan.setCellularUp(true);
      simulation.fakeLan.setCellularUp(false);
      await advanceTimers(0);
    },
    async reopenApp() {
      simulation.fakeDevice.setForeground(false);
      simulation.fakeDevice.setForeground(true);
      await advanceTimers(0);
    },
  };
}

/** Launches with the default Mac paired, at the start of the auto-connect countdown. */
export async function launchPaired(overrides: Parameters<typeof seedPairing>[2] = {}) {
  const simulation = await startSimulation();
  await seedPairing(simulation, simulation.fakeHost, overrides);
  return launchStores(simulation);
}

/** Launches with the default Mac paired and streams from it for one second. */
export async function launchStreaming() {
  const app = await launchPaired();
  await app.tapHost();
  await advanceTimers(1000);
  return app;
}

/** Records the time since this call of every link that the app creates from now on. */
export function recordDialTimes({ services }: TestSimulation) {
  const startedAt = Date.now();
  const dialTimesMs: number[] = [];
  const { createHostLink } = services;
  services.createHostLink = (tablet) => {
    dialTimesMs.push(Date.now() - startedAt);
    return createHostLink(tablet);
  };
  return dialTimesMs;
}
