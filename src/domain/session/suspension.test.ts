import { advanceTimers } from '../../../tests/support/advanceTimers';
import {
  launchPaired,
  launchStreaming,
  recordDialTimes,
} from '../../../tests/support/launchStores';

describe.each([
  ['in the background', (app, isSuspended) => app.fakeDevice.setForeground(!isSuspended)],
  ['folded', (app, isSuspended) => app.fakeDevice.setFolded(isSuspended)],
])('while %s', (_description, setSuspended) => {
  test('sends sessionClose with reason suspended before any timer runs', async () => {
    const app = await launchPaired();
    const createHostLink = jest.spyOn(app.services, 'createHostLink');
    await app.tapHost();
    const close = jest.spyOn(createHostLink.mock.results[0].value, 'close');
    setSuspended(app, true);
    expect(close).toHaveBeenCalledWith('suspended');
  });

  test('neither dials nor expires', async () => {
    const app = await launchStreaming();
    const dialTimesMs = recordDialTimes(app);
    setSuspended(app, true);
    await app.changeNetwork();
    await advanceTimers(600_000);
    expect(app.getSession()).toMatchObject({ state: 'reconnecting', expiresAt: null });
    expect(dialTimesMs).toEqual([]);
  });

  test('sends no discovery query', async () => {
    const app = await launchStreaming();
    const openSocket = jest.spyOn(app.fakeLan.network, 'openDatagramSocket');
    setSuspended(app, true);
    await advanceTimers(10_000);
    expect(openSocket).not.toHaveBeenCalled();
  });

  test('frees the decoder', async () => {
    const app = await launchStreaming();
    setSuspended(app, true);
    expect(app.fakeDecoder.config).toBeNull();
  });

  test('resumes the picture without approval', async () => {
    const app = await launchStreaming();
    setSuspended(app, true);
    await advanceTimers(600_000);
    const frameCount = app.fakeDecoder.decodedFrames.length;
    setSuspended(app, false);
    await advanceTimers(100);
    expect(app.getSession().state).toBe('streaming');
    expect(app.fakeDecoder.decodedFrames.length).toBeGreaterThan(frameCount);
  });

  test('resumes an interrupted reconnect with a fresh 15 s', async () => {
    const app = await launchStreaming();
    app.fakeHost.setRunning(false);
    await advanceTimers(14_000);
    setSuspended(app, true);
    await advanceTimers(5000);
    setSuspended(app, false);
    await advanceTimers(14_999);
    expect(app.getSession()).toMatchObject({ state: 'reconnecting', expiresAt: Date.now() + 1 });
    await advanceTimers(1);
    expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'connectionLost' });
  });

  test('starts no connection', async () => {
    const app = await launchPaired();
    setSuspended(app, true);
    await app.tapHost();
    expect(app.fakeHost.connectionCount).toBe(0);
  });

  test('does not resume after Disconnect', async () => {
    const app = await launchStreaming();
    setSuspended(app, true);
    app.controller.disconnect();
    setSuspended(app, false);
    await advanceTimers(0);
    expect(app.fakeHost.connectionCount).toBe(1);
  });
});

test('stays suspended on return to the foreground while still folded', async () => {
  const app = await launchStreaming();
  app.fakeDevice.setFolded(true);
  await app.reopenApp();
  expect(app.stores.session.getState()).toMatchObject({
    isFolded: true,
    session: { state: 'reconnecting', expiresAt: null },
  });
});

test('auto-connects after unfolding', async () => {
  const app = await launchPaired();
  app.fakeDevice.setFolded(true);
  await advanceTimers(5000);
  app.fakeDevice.setFolded(false);
  await advanceTimers(2000);
  expect(app.getSession().state).toBe('streaming');
});

test('keeps the link through a display change that is not a fold', async () => {
  const app = await launchStreaming();
  const session = app.getSession();
  app.fakeDevice.setDisplayMetrics({ refreshRateHz: 120 });
  expect(app.getSession()).toBe(session);
});
