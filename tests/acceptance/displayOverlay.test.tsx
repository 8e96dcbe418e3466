import { act, screen } from '@testing-library/react-native';

import { pairedProScenario, pairedScenario } from '../../dev/scenarios/pairing';
import { advanceTime, pressControl } from '../support/renderApp';
import { startStreaming } from '../support/startStreaming';

async function openOverlay(scenario = pairedScenario) {
  const simulation = await startStreaming({ scenario });
  act(() => simulation.fakeSystemUi.pressBack());
  await advanceTime(0);
  return simulation;
}

function isOverlayOpen() {
  return screen.queryByRole('button', { name: 'Disconnect' }) !== null;
}

test('shows the connection type and resolution', async () => {
  await openOverlay();
  expect(screen.getByText('Wi-Fi · 2560 × 1600')).toBeOnTheScreen();
});

test('shows the measured latency', async () => {
  const { fakeHost } = await openOverlay();
  fakeHost.setLatency(40);
  await advanceTime(3000);
  expect(screen.getByText(/^4\d ms$/)).toBeOnTheScreen();
});

test('shows the measured frame rate', async () => {
  await openOverlay();
  await advanceTime(3000);
  expect(screen.getByText(/^(59|60|61) fps$/)).toBeOnTheScreen();
});

test('a second Back closes the overlay and leaves the stream running', async () => {
  const { fakeSystemUi } = await openOverlay();
  act(() => fakeSystemUi.pressBack());
  expect(isOverlayOpen()).toBe(false);
  expect(screen.getByTestId('video-viewport')).toBeOnTheScreen();
});

test('a tap outside the controls closes the overlay', async () => {
  await openOverlay();
  await pressControl('Hide controls');
  expect(isOverlayOpen()).toBe(false);
});

test('hides itself after 6 s', async () => {
  await openOverlay();
  await advanceTime(5900);
  expect(isOverlayOpen()).toBe(true);
  await advanceTime(100);
  expect(isOverlayOpen()).toBe(false);
});

test('stays open for the longer timeout that accessibility settings ask for', async () => {
  const { fakeSystemUi } = await startStreaming();
  fakeSystemUi.getRecommendedTimeout = async () => 30_000;
  act(() => fakeSystemUi.pressBack());
  await advanceTime(10_000);
  expect(isOverlayOpen()).toBe(true);
});

test('Disconnect returns to Connect and removes the display from the Mac', async () => {
  const { fakeHost } = await openOverlay();
  await pressControl('Disconnect');
  await advanceTime(100);
  expect(screen.getByRole('heading', { name: 'Connect' })).toBeOnTheScreen();
  expect(fakeHost.virtualDisplays).toEqual([]);
});

test('a Pro user can turn the Input switch off', async () => {
  await openOverlay(pairedProScenario);
  await pressControl('Input', 'switch');
  expect(screen.getByRole('switch', { name: 'Input' })).not.toBeChecked();
});

test('the locked Input switch opens Pro as a sheet without destroying the surface', async () => {
  const { fakeDecoder } = await openOverlay();
  await pressControl('Input, needs Pro', 'switch');
  expect(screen.getByRole('heading', { name: 'Sparepane Pro' })).toBeOnTheScreen();
  expect(fakeDecoder.hasSurface).toBe(true);
});

test('Stylus opens the stylus options over the stream', async () => {
  await openOverlay(pairedProScenario);
  await pressControl('Stylus');
  expect(screen.getByRole('switch', { name: 'Hover cursor' })).toBeOnTheScreen();
});

test('the stylus options do not cover "Unfold to use as display"', async () => {
  const { fakeDevice } = await openOverlay(pairedProScenario);
  await pressControl('Stylus');
  act(() => fakeDevice.setFolded(true));
  await advanceTime(0);
  expect(screen.queryByRole('switch', { name: 'Hover cursor' })).not.toBeOnTheScreen();
});
