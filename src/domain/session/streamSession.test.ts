import { createPenEvent } from '../../../dev/penEvent';
import { advanceTimers } from '../../../tests/support/advanceTimers';
import { launchPaired, launchStreaming } from '../../../tests/support/launchStores';
import { encodeRecord } from '../protocol/records';

const PEN_BEGIN = createPenEvent({ phase: 'begin' });

test('stays connected to a static desktop for 10 minutes', async () => {
  const app = await launchStreaming();
  const session = app.getSession();
  app.fakeHost.setDesktopStatic(true);
  await advanceTimers(10 * 60_000);
  expect(app.getSession()).toBe(session);
  expect(app.fakeHost.connectionCount).toBe(1);
});

test('has no picture until a frame is decoded', async () => {
  const app = await launchPaired();
  app.fakeDecoder.setSurface(false);
  await app.tapHost();
  await advanceTimers(1000);
  expect(app.getSession()).toMatchObject({ state: 'streaming', hasPicture: false });
});

test('follows a resolution change without reconnecting', async () => {
  const app = await launchStreaming();
  app.fakeHost.setResolution(1920, 1080);
  await advanceTimers(100);
  expect(app.getSession().config).toMatchObject({ widthPx: 1920, heightPx: 1080 });
  expect(app.fakeHost.connectionCount).toBe(1);
});

test("reports the Mac's missing permissions", async () => {
  const app = await launchStreaming();
  app.fakeHost.setHostStatus({ isInputPermitted: false });
  await advanceTimers(0);
  expect(app.getSession().hostStatus).toEqual({
    isCapturePermitted: true,
    isInputPermitted: false,
  });
});

test('shows the picture once the Mac is granted Screen Recording mid-session', async () => {
  const app = await launchPaired();
  app.fakeHost.setHostStatus({ isCapturePermitted: false });
  await app.tapHost();
  await advanceTimers(60_000);
  app.fakeHost.setHostStatus({ isCapturePermitted: true });
  await advanceTimers(100);
  expect(app.getSession()).toMatchObject({ state: 'streaming', hasPicture: true });
});

test("removes the Mac's display and frees the decoder on Disconnect", async () => {
  const app = await launchStreaming();
  app.controller.disconnect();
  await advanceTimers(0);
  expect(app.fakeHost.virtualDisplays).toEqual([]);
  expect(app.fakeDecoder.config).toBeNull();
});

test('fails without reconnecting on a record that does not authenticate', async () => {
  const app = await launchPaired();
  const acceptConnection = jest.spyOn(app.fakeHost, 'acceptConnection');
  await app.tapHost();
  const [hostStream] = acceptConnection.mock.calls[0];
  hostStream.write(encodeRecord(new Uint8Array(32)));
  await advanceTimers(30_000);
  expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'protocolViolation' });
  expect(acceptConnection).toHaveBeenCalledTimes(1);
});

test('closes a stalled link once its replacement has sent hello', async () => {
  const app = await launchPaired();
  const createHostLink = jest.spyOn(app.services, 'createHostLink');
  await app.tapHost();
  const closeStalledLink = jest.spyOn(createHostLink.mock.results[0].value, 'close');
  app.fakeLan.detachHost(app.fakeHost);
  app.fakeLan.attachHost(app.fakeHost);
  app.fakeHost.setLatency(100);
  await advanceTimers(2099);
  expect(closeStalledLink).not.toHaveBeenCalled();
  await advanceTimers(1);
  expect(closeStalledLink).toHaveBeenCalled();
});

test('fails without reconnecting when the Mac ends the session', async () => {
  const app = await launchStreaming();
  app.fakeHost.endSession();
  await advanceTimers(0);
  expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'hostEnded' });
});

test("fails and removes the Mac's display when no decoder accepts the stream", async () => {
  const app = await launchPaired();
  app.fakeDecoder.setRejectingConfigs(true);
  await app.tapHost();
  expect(app.getSession()).toMatchObject({ state: 'failed', errorCode: 'videoUnsupported' });
  expect(app.fakeHost.virtualDisplays).toEqual([]);
});

test.each([
  ['Disconnect', (app) => app.controller.disconnect()],
  ['a suspension', (app) => app.fakeDevice.setForeground(false)],
  ['a resolution change', (app) => app.fakeHost.setResolution(1920, 1080)],
  ['a stall', (app) => app.fakeHost.setLatency(3000)],
])('still sends the release that %s causes', async (_description, interrupt) => {
  const app = await launchStreaming();
  app.controller.on('inputInterrupted', () =>
    app.controller.sendInput([{ ...PEN_BEGIN, phase: 'cancel' }]),
  );
  app.controller.sendInput([PEN_BEGIN]);
  interrupt(app);
  await advanceTimers(2500);
  expect(app.fakeHost.receivedInputEvents.map(({ phase }) => phase)).toEqual(['begin', 'cancel']);
});

test('interrupts input once for a link loss', async () => {
  const app = await launchStreaming();
  const listener = jest.fn();
  app.controller.on('inputInterrupted', listener);
  app.fakeHost.setRunning(false);
  await advanceTimers(20_000);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('never replays input from an outage', async () => {
  const app = await launchStreaming();
  app.fakeLan.setBlackholed(true);
  await advanceTimers(3000);
  app.controller.sendInput([PEN_BEGIN]);
  app.fakeLan.setBlackholed(false);
  await advanceTimers(1000);
  expect(app.getSession().state).toBe('streaming');
  expect(app.fakeHost.receivedInputEvents).toEqual([]);
});
