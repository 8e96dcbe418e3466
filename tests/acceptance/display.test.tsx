import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { displayScenarios } from '../../dev/scenarios/display';
import { pairedScenario } from '../../dev/scenarios/pairing';
import { HOST_NAME } from '../support/pairingSteps';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  waitForText,
} from '../support/renderApp';
import { layOutDisplay, startStreaming, waitForPicture } from '../support/startStreaming';

const TIP_TITLE = 'Drag a window across from your Mac';

test('acceptance check 10: losing Wi-Fi shows "Reconnecting…", and Connect with an error after 15 s', async () => {
  const { fakeLan } = await startStreaming();

  fakeLan.setSegmentUp('wifi', false);
  await advanceTime(2200);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await advanceTime(12_500);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await advanceTime(500);

  expect(screen.getByRole('heading', { name: 'Connect' })).toBeOnTheScreen();
  expect(screen.getByText('Connection lost')).toBeOnTheScreen();
});

test('keeps the surface, and so the last picture, while reconnecting', async () => {
  const { fakeLan, fakeDecoder } = await startStreaming();
  const handleSurfaceChange = jest.fn();
  fakeDecoder.on('surfaceChanged', handleSurfaceChange);

  fakeLan.setBlackholed(true);
  await waitForText('Reconnecting…');

  expect(handleSurfaceChange).not.toHaveBeenCalled();
});

test('removes "Reconnecting…" when the link recovers', async () => {
  const { fakeLan } = await startStreaming();
  fakeLan.setBlackholed(true);
  await waitForText('Reconnecting…');

  fakeLan.setBlackholed(false);
  await advanceTime(1000);

  expect(screen.queryByText('Reconnecting…')).toBeNull();
});

test('announces a lost link', async () => {
  const { fakeLan } = await startStreaming();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  fakeLan.setBlackholed(true);
  await waitForText('Reconnecting…');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Reconnecting…');
});

test('Disconnect while reconnecting returns to Connect without an error', async () => {
  const { fakeLan } = await startStreaming();
  fakeLan.setBlackholed(true);
  await waitForText('Reconnecting…');

  await pressControl('Disconnect');

  expect(screen.getByRole('heading', { name: 'Connect' })).toBeOnTheScreen();
  expect(screen.queryByText('Connection lost')).toBeNull();
});

test('streams 5 s of frames without a React commit', async () => {
  const onCommit = jest.fn();
  const { fakeDecoder } = await startStreaming({ onCommit });
  await advanceTime(1000);
  const initialFrameCount = fakeDecoder.decodedFrames.length;
  onCommit.mockClear();

  await advanceTime(5000);

  expect(fakeDecoder.decodedFrames.length - initialFrameCount).toBeGreaterThan(280);
  expect(onCommit).not.toHaveBeenCalled();
});

test('letterboxes the picture when the Mac changes to another aspect ratio', async () => {
  const { fakeHost } = await startStreaming();
  fakeHost.setResolution(1920, 1080);
  await advanceTime(500);
  expect(screen.getByTestId('video-viewport')).toHaveStyle({
    left: 0,
    top: 40,
    width: 1280,
    height: 720,
  });
});

test('waits for the first frame with a message and no picture', async () => {
  await renderApp({ scenario: displayScenarios['waiting-for-picture'] });
  await waitForText('Waiting for the picture…');
  expect(screen.queryByTestId('video-viewport')).toBeNull();
});

test('is immersive, awake and holds the Wi-Fi lock', async () => {
  const { fakeSystemUi } = await startStreaming();
  expect(fakeSystemUi).toMatchObject({
    isImmersive: true,
    isKeptAwake: true,
    isWifiLockHeld: true,
  });
});

test('restores the wake lock, the Wi-Fi lock, the system bars and Back on leaving', async () => {
  const { fakeSystemUi, fakeHost } = await startStreaming();
  fakeHost.endSession();
  await advanceTime(500);
  expect(fakeSystemUi).toMatchObject({
    isImmersive: false,
    isKeptAwake: false,
    isWifiLockHeld: false,
    isBackIntercepted: false,
  });
});

test('shows the weak-network banner after 5 s of high latency', async () => {
  const { fakeHost } = await startStreaming();
  fakeHost.setLatency(200);
  await advanceTime(7000);
  expect(screen.getByText('Weak network — try USB or hotspot')).toBeOnTheScreen();
});

test('names Screen Recording when the Mac lacks that permission', async () => {
  await renderApp({ scenario: displayScenarios['no-screen-recording'] });
  await advanceTime(6000);
  expect(screen.getByText('Allow Screen Recording on your Mac')).toBeOnTheScreen();
});

test('names Accessibility to a Pro user when the Mac lacks that permission', async () => {
  await startStreaming({ scenario: displayScenarios['no-accessibility'] });
  expect(screen.getByText('Allow Accessibility on your Mac')).toBeOnTheScreen();
});

test('does not mention Accessibility to a free user, who sends no input', async () => {
  const { fakeHost } = await startStreaming();
  fakeHost.setHostStatus({ isInputPermitted: false });
  await advanceTime(500);
  expect(screen.queryByText('Allow Accessibility on your Mac')).toBeNull();
});

test('reports that Pro has ended when it expires mid-stream', async () => {
  const { fakeBilling } = await startStreaming({ scenario: displayScenarios['paired-pro'] });
  fakeBilling.expireSubscription();
  await advanceTime(100);
  expect(screen.getByText('Pro has ended')).toBeOnTheScreen();
});

test('asks the user to unfold when the device is folded mid-stream', async () => {
  const { fakeDevice } = await startStreaming();
  act(() => fakeDevice.setFolded(true));
  expect(screen.getByText('Unfold to use as display')).toBeOnTheScreen();
});

test('suggests rotating in a portrait window', async () => {
  await startStreaming();
  layOutDisplay(800, 1280);
  expect(screen.getByText('Turn your tablet sideways')).toBeOnTheScreen();
});

test('does not show the first-use tip again once it was dismissed', async () => {
  const simulation = await startStreaming({ scenario: displayScenarios['first-stream'] });
  expect(screen.getByText(TIP_TITLE)).toBeOnTheScreen();
  await pressControl('Dismiss');

  await relaunchApp(simulation);
  await waitForPicture();

  expect(screen.queryByText(TIP_TITLE)).toBeNull();
});

test('opens the overlay for a screen reader that activates the picture', async () => {
  await startStreaming({ scenario: pairedScenario });
  fireEvent(screen.getByLabelText(`Desktop of ${HOST_NAME}`), 'accessibilityAction');
  expect(screen.getByRole('button', { name: 'Disconnect' })).toBeOnTheScreen();
});
