import { screen } from '@testing-library/react-native';

import { pairedScenario } from '../../dev/scenarios/pairing';
import type { Scenario } from '../../dev/scenarios/types';
import { version } from '../../package.json';
import { findStoredPairings, pairAndStream } from '../support/pairingSteps';
import { pressControl, relaunchApp, renderApp } from '../support/renderApp';
import { waitForPicture } from '../support/startStreaming';

async function openSection(name: string, scenario?: Scenario) {
  const simulation = await renderApp({ scenario, initialUrl: '/settings' });
  await pressControl(name, 'tab');
  return simulation;
}

test('the preferred quality survives a relaunch and reaches the Mac', async () => {
  const simulation = await openSection('Display', pairedScenario);
  await pressControl(/^Smooth/, 'radio');

  await relaunchApp(simulation);
  await waitForPicture();

  expect(simulation.fakeHost.virtualDisplays[0].quality).toBe('smooth');
});

test('with "Keep screen on" off, a stream after a relaunch lets the screen sleep', async () => {
  const simulation = await openSection('Display', pairedScenario);
  await pressControl('Keep screen on', 'switch');

  await relaunchApp(simulation);
  await waitForPicture();

  expect(simulation.fakeSystemUi.isKeptAwake).toBe(false);
});

test('with the auto-connect default off, a Mac paired after a relaunch has it off', async () => {
  const simulation = await openSection('Connection');
  await pressControl('Connect automatically', 'switch');

  await relaunchApp(simulation);
  await pairAndStream(simulation);

  expect(findStoredPairings(simulation).join()).toContain('"autoConnect":false');
});

test.each([
  [/^Paired computers/, 'Devices'],
  [/^Hotspot/, 'Connect over a hotspot'],
  [/^USB setup/, 'USB setup'],
])('the Connection row %s opens "%s"', async (row, expectedHeading) => {
  await openSection('Connection');
  await pressControl(row);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('About shows the version and the privacy statement', async () => {
  await openSection('About');
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  expect(screen.getByText('Nothing is collected or shared')).toBeOnTheScreen();
});

test('the open-source notices show a dependency’s own license text', async () => {
  await openSection('About');
  await pressControl(/^Open-source notices/);
  await pressControl(/^zustand/);
  expect(screen.getByText(/^MIT License.*Permission is hereby granted/)).toBeOnTheScreen();
});
