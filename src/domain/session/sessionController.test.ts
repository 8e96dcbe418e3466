import * as fc from 'fast-check';

import { seedPairing } from '../../../dev/seedStorage';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import { launchStores, startSimulation } from '../../../tests/support/launchStores';

const ACTIONS = {
  tapHost: (app) => app.controller.connectToHost(app.fakeHost.fingerprint),
  useUsb: (app) => void app.controller.connectOverUsb(new AbortController().signal),
  disconnect: (app) => app.controller.disconnect(),
  dismissError: (app) => app.controller.dismissError(),
  forgetHost: (app) => void app.stores.pairedHosts.getState().forgetHost(app.fakeHost.fingerprint),
  approvePairing: (app) => app.fakeHost.approvePairing(),
  declinePairing: (app) => app.fakeHost.declinePairing(),
  forgetTablets: (app) => app.fakeHost.forgetTablets(),
  dropLink: (app) => app.fakeHost.dropLink(),
  endSession: (app) => app.fakeHost.endSession(),
  setRunning: (app, isUsual) => app.fakeHost.setRunning(isUsual),
  setBusy: (app, isUsual) => app.fakeHost.setBusy(!isUsual),
  setLatency: (app, isUsual) => app.fakeHost.setLatency(isUsual ? 0 : 300),
  setWifiUp: (app, isUsual) => app.fakeLan.setSegmentUp('wifi', isUsual),
  setBlackholed: (app, isUsual) => app.fakeLan.setBlackholed(!isUsual),
  setUsbHost: (app, isUsual) => app.fakeLan.setUsbHost(isUsual ? app.fakeHost : null),
  setForeground: (app, isUsual) => app.fakeDevice.setForeground(isUsual),
  setFolded: (app, isUsual) => app.fakeDevice.setFolded(!isUsual),
};

const SWITCH_NAMES = Object.keys(ACTIONS).filter((name) => name.startsWith('set'));

/** A null delay runs the next step in the same task. */
const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(ACTIONS)),
    isUsual: fc.boolean(),
    delayMs: fc.constantFrom(null, 0, 200, 2500, 16_000),
  }),
  { maxLength: 20, size: 'max' },
);

/** Runs seeded sequences of `ACTIONS`, calling `checkStep` after each step and `checkEnd` last. */
function checkActionSequences({ checkStep = () => {}, checkEnd = async () => {} }) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const simulation = await startSimulation();
      await seedPairing(simulation);
      simulation.fakeBilling.grantSubscription();
      simulation.fakeHost.setDesktopStatic(true);
      simulation.fakeLan.setUsbHost(simulation.fakeHost);
      const app = await launchStores(simulation);
      await app.tapHost();
      try {
        for (const { name, isUsual, delayMs } of steps) {
          ACTIONS[name](app, isUsual);
          if (delayMs !== null) await advanceTimers(delayMs);
          checkStep(app);
        }
        await checkEnd(app);
      } finally {
        app.stores.dispose();
        jest.clearAllTimers();
      }
    }),
    { seed: 28620, numRuns: 100 },
  );
}

test('no sequence of events streams, dials or counts down in the background or while folded', async () => {
  await checkActionSequences({
    checkStep({ fakeDevice, getSession }) {
      if (fakeDevice.isForeground && !fakeDevice.isFolded) return;
      const { state, expiresAt, countdown } = getSession();
      expect(['streaming', 'connecting', 'awaitingApproval']).not.toContain(state);
      expect(expiresAt ?? countdown ?? null).toBeNull();
    },
  });
});

test('after any sequence of events, a tap on a healthy network gives a picture', async () => {
  await checkActionSequences({
    async checkEnd(app) {
      for (const name of SWITCH_NAMES) ACTIONS[name](app, true);
      await advanceTimers(20_000);
      await app.tapHost();
      app.fakeHost.approvePairing();
      await advanceTimers(100);
      expect(app.getSession()).toMatchObject({ state: 'streaming', hasPicture: true });
    },
  });
});

test('no sequence of events leaks a timer past dispose', async () => {
  await checkActionSequences({
    async checkEnd(app) {
      app.stores.dispose();
      // The simulated Mac keeps a lost tablet's display for 60 s.
      await advanceTimers(90_000);
      expect(jest.getTimerCount()).toBe(0);
    },
  });
});
