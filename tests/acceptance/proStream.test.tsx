import { act, fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/billing/entitlement';
import { MotionAction, MotionToolType } from '@/domain/input/rawPointerSample';

import { packPointerSamples } from '../../dev/packPointerSamples';
import { pairedProScenario, pairedScenario } from '../../dev/scenarios/pairing';
import { seedCachedPro } from '../../dev/seedStorage';
import { advanceTime, pressControl } from '../support/renderApp';
import { startStreaming } from '../support/startStreaming';

async function tapPictureWithPen() {
  const sample = { timeMs: Date.now(), toolType: MotionToolType.stylus, xPx: 1280, yPx: 800 };
  for (const action of [MotionAction.down, MotionAction.up]) {
    const batch = packPointerSamples([{ ...sample, action, pressure: 0.5 }]);
    fireEvent(screen.getByTestId('pointer-capture'), 'batch', batch);
  }
  await advanceTime(200);
}

async function openOfferOverStream() {
  const simulation = await startStreaming();
  await tapPictureWithPen();
  await pressControl('See Pro');
  return simulation;
}

describe('a purchase in the sheet over the stream', () => {
  it('keeps the connection and the picture', async () => {
    const { fakeHost, fakeDecoder } = await openOfferOverStream();
    await pressControl('Start free trial');
    const lastFrame = fakeDecoder.decodedFrames.at(-1);
    await advanceTime(500);
    expect(screen.getByText('Your free trial is on')).toBeOnTheScreen();
    expect(fakeDecoder.decodedFrames.at(-1)).not.toBe(lastFrame);
    expect(fakeHost.connectionCount).toBe(1);
  });

  it('turns on input', async () => {
    const { fakeHost } = await openOfferOverStream();
    await pressControl('Start free trial');
    await pressControl('Close');
    await tapPictureWithPen();
    expect(fakeHost.receivedInputEvents[0]).toMatchObject({ type: 'pen', phase: 'begin' });
  });

  it("resumes the stream after the store's own screen covered the app", async () => {
    const { fakeBilling, fakeDevice, fakeHost } = await openOfferOverStream();
    fakeBilling.setPaused(true);
    await pressControl('Start free trial');
    await act(async () => fakeDevice.setForeground(false));
    await advanceTime(30_000);
    await act(async () => {
      fakeDevice.setForeground(true);
      fakeBilling.setPaused(false);
    });
    await advanceTime(1_000);
    expect(screen.getByText('Your free trial is on')).toBeOnTheScreen();
    expect(fakeHost.virtualDisplays).toHaveLength(1);
  });
});

describe('losing Pro mid-stream', () => {
  it('stops input and keeps the stream when the store reports no subscription', async () => {
    const { fakeBilling, fakeHost } = await startStreaming({ scenario: pairedProScenario });
    await act(async () => fakeBilling.expireSubscription());
    await tapPictureWithPen();
    expect(fakeHost.receivedInputEvents).toEqual([]);
    expect(screen.getByTestId('video-viewport')).toBeOnTheScreen();
  });

  it('stops input 1 ms after the grace period while the store is unreachable', async () => {
    const remainingGraceMs = 5_000;
    let graceEndsAt = 0;
    const { fakeHost } = await startStreaming({
      async scenario(simulation) {
        graceEndsAt = Date.now() + remainingGraceMs;
        await pairedScenario(simulation);
        await seedCachedPro(simulation, graceEndsAt - 3 * DAY_MS);
        simulation.fakeBilling.setOffline(true);
      },
    });
    await advanceTime(graceEndsAt - Date.now());
    expect(screen.queryByText('Pro has ended')).toBeNull();
    await advanceTime(1);
    expect(screen.getByText('Pro has ended')).toBeOnTheScreen();
    await tapPictureWithPen();
    expect(fakeHost.receivedInputEvents).toEqual([]);
  });
});
