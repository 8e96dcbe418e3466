import * as fc from 'fast-check';

import { advanceTimers } from '../../tests/support/advanceTimers';
import { gestureArbitrary } from '../../tests/support/pointerArbitraries';
import { startStreamingInput } from '../../tests/support/streamingInput';

const RUN_OPTIONS = { seed: 20_270_310, numRuns: 50 };
const LETTERBOXED_RECT_DP = { x: 0, y: 40, width: 1280, height: 720 };

const CONTROL_ACTIONS = {
  turnInputOff: (app) => app.setOptions({ isInputSwitchOn: false }),
  openOverlay: (app) => app.setOptions({ isCovered: true }),
  expirePro: (app) => app.fakeBilling.expireSubscription(),
  dropLink: (app) => app.fakeHost.dropLink(),
  stallLink: async (app) => {
    app.fakeLan.setBlackholed(true);
    await advanceTimers(2500);
  },
  changeResolution: (app) => app.fakeHost.setResolution(1920, 1080),
  togglePalmRejection: ({ stores }) => {
    const { preferences, updatePreferences } = stores.preferences.getState();
    return updatePreferences({ palmRejection: !preferences.palmRejection });
  },
  restoreAll: (app) => {
    app.setOptions({ isInputSwitchOn: true, isCovered: false });
    app.fakeBilling.grantSubscription();
    app.fakeLan.setBlackholed(false);
  },
};

const interruptionArbitrary = fc.oneof(fc.constant([]), gestureArbitrary, {
  weight: 2,
  arbitrary: fc.constantFrom(...Object.keys(CONTROL_ACTIONS)).map((name) => [name]),
});

/** A gesture with another gesture or a control action inside it, and usually a recovery after it. */
const roundArbitrary = fc
  .tuple(
    gestureArbitrary,
    fc.noBias(fc.nat(7)),
    interruptionArbitrary,
    fc.constantFrom(['restoreAll'], ['restoreAll'], []),
  )
  .map(([gesture, index, interruption, recovery]) => [
    ...gesture.slice(0, index),
    ...interruption,
    ...gesture.slice(index),
    ...recovery,
  ]);

const scriptArbitrary = fc
  .array(roundArbitrary, { minLength: 6, maxLength: 12 })
  .map((rounds) => rounds.flat());

/** Plays `script`, closes Display, and returns what was sent, received and applied. */
async function playScript(script) {
  const app = await startStreamingInput({ pictureRectDp: LETTERBOXED_RECT_DP });
  const writes = [];
  const { sendInput } = app.controller;
  app.controller.sendInput = (events) => {
    writes.push({ events, isPro: app.stores.entitlement.getState().isPro });
    sendInput(events);
  };

  for (const step of [...script, 'restoreAll']) {
    if (typeof step === 'string') {
      await CONTROL_ACTIONS[step](app);
      await advanceTimers(20);
    } else {
      app.feedBatch([{ ...step, timeMs: performance.now() }]);
      await advanceTimers(step.delayMs);
    }
  }
  app.unmount();
  await advanceTimers(3000);
  app.stores.dispose();
  app.fakeHost.dispose();
  const { receivedInputEvents, appliedInputEvents } = app.fakeHost;
  return {
    writes,
    sentEvents: writes.flatMap(({ events }) => events),
    receivedInputEvents,
    appliedInputEvents,
  };
}

function assertForAllScripts(assertOutcome) {
  const property = fc.asyncProperty(scriptArbitrary, async (script) =>
    assertOutcome(await playScript(script)),
  );
  return fc.assert(property, RUN_OPTIONS);
}

/** Returns the events of each pointer, apart from hover and exit. */
function groupPresses(events) {
  const presses = new Map();
  for (const event of events.filter(({ phase }) => phase !== 'hover' && phase !== 'exit')) {
    const key = `${event.type} ${event.pointerId}`;
    presses.set(key, [...(presses.get(key) ?? []), event]);
  }
  return [...presses.values()];
}

test('every begin gets exactly one release, as sent and as applied by the Mac', () =>
  assertForAllScripts(({ sentEvents, appliedInputEvents }) => {
    for (const events of [...groupPresses(sentEvents), ...groupPresses(appliedInputEvents)]) {
      const phases = events.map(({ phase }) => `${phase} `).join('');
      expect(phases).toMatch(/^(begin (move )*(end|cancel) )*$/);
    }
  }));

test('every value is in range', () =>
  assertForAllScripts(({ sentEvents }) => {
    const isInRange = (event) =>
      [event.x, event.y, event.pressure].every((value) => value >= 0 && value <= 1) &&
      [event.tiltX, event.tiltY].every((value) => Math.abs(value) <= 90) &&
      [event.scrollDeltaX, event.scrollDeltaY].every((value) => Math.abs(value) <= 1) &&
      event.pinchScale > 0 &&
      Number.isFinite(event.pinchScale) &&
      Number.isInteger(event.t);
    expect(sentEvents.filter((event) => !isInRange(event))).toEqual([]);
  }));

test('the events of each pointer reach the Mac in the order of their samples', () =>
  assertForAllScripts(({ receivedInputEvents }) => {
    for (const events of groupPresses(receivedInputEvents)) {
      const times = events.map(({ t }) => t);
      expect(times).toEqual([...times].sort((first, second) => first - second));
    }
  }));

test('without Pro nothing is sent but the release', () =>
  assertForAllScripts(({ writes }) => {
    const eventsWithoutPro = writes.filter(({ isPro }) => !isPro).flatMap(({ events }) => events);
    expect(eventsWithoutPro.filter(({ phase }) => phase !== 'cancel' && phase !== 'exit')).toEqual(
      [],
    );
  }));
