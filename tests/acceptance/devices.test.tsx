import { fireEvent, screen } from '@testing-library/react-native';

import { connectScenarios } from '../../dev/scenarios/connect';
import { pairedScenario } from '../../dev/scenarios/pairing';
import { seedPairing } from '../../dev/seedStorage';
import { findStoredPairings, HOST_NAME, openApprovalSheet } from '../support/pairingSteps';
import {
  advanceTime,
  confirmDialog,
  pressControl,
  relaunchApp,
  renderApp,
} from '../support/renderApp';

const AUTO_CONNECT_SWITCH = `Connect automatically to ${HOST_NAME}`;

function openDevices(scenario = pairedScenario) {
  return renderApp({ scenario, initialUrl: '/devices' });
}

async function typeName(name: string) {
  await pressControl(`Rename ${HOST_NAME}`);
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

test('acceptance check 9: a forgotten Mac disappears, and the next connect needs approval', async () => {
  const simulation = await openDevices();

  await pressControl(`Forget ${HOST_NAME}`);
  await confirmDialog('Forget');
  expect(screen.getByText('No paired computers yet.')).toBeOnTheScreen();
  expect(findStoredPairings(simulation)).toEqual([]);

  await pressControl('Connect', 'tab');
  await openApprovalSheet();
  expect(simulation.fakeHost.pairingCode).toMatch(/^\d{6}$/);
});

test('cancelling the confirmation keeps the Mac', async () => {
  const simulation = await openDevices();
  await pressControl(`Forget ${HOST_NAME}`);
  await pressControl('Cancel');
  expect(findStoredPairings(simulation)).toHaveLength(1);
});

test('the empty state leads to Connect', async () => {
  await openDevices(connectScenarios['first-run']);
  await pressControl('Find my Mac');
  expect(screen.getByRole('tab', { name: 'Connect' })).toBeSelected();
});

test('marks which paired Macs are nearby', async () => {
  await openDevices(connectScenarios['several-hosts']);
  await advanceTime(3000);
  expect(screen.getAllByText('Nearby')).toHaveLength(2);
  expect(screen.getAllByText('Not nearby')).toHaveLength(1);
});

test.each([
  ['today', (now: Date) => now.setHours(0, 5), /^Last connected today, 12:05\sAM · USB$/],
  ['yesterday', (now: Date) => now.setHours(-1, 30), /^Last connected yesterday, 11:30\sPM · USB$/],
  ['this year', (now: Date) => now.setMonth(0, 7), /^Last connected January 7 · USB$/],
  [
    'last year',
    (now: Date) => now.setFullYear(2026, 11, 12),
    /^Last connected December 12, 2026 · USB$/,
  ],
])('shows the date and transport of a connection made %s', async (_, getTime, expectedText) => {
  await openDevices((simulation) =>
    seedPairing(simulation, simulation.fakeHost, {
      lastConnectedAt: getTime(new Date()),
      lastTransport: 'usb',
    }),
  );
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('formats the date for the device’s locale', async () => {
  await openDevices((simulation) => {
    simulation.services.getLocale = () => 'en-GB';
    return seedPairing(simulation, simulation.fakeHost, {
      lastConnectedAt: new Date().setMonth(0, 7),
    });
  });
  expect(screen.getByText(/^Last connected 7 January/)).toBeOnTheScreen();
});

test('a Mac with auto-connect turned off is not dialed after a relaunch', async () => {
  const simulation = await openDevices();
  await pressControl(AUTO_CONNECT_SWITCH, 'switch');

  await relaunchApp(simulation);
  await advanceTime(6000);

  expect(simulation.fakeHost.connectionCount).toBe(0);
});

test('a trimmed new name survives a relaunch', async () => {
  const simulation = await openDevices();
  await typeName('  アトリエの Mac ');
  await pressControl('Save');

  await relaunchApp(simulation, { initialUrl: '/devices' });

  expect(screen.getByRole('heading', { name: 'アトリエの Mac' }).props.children).toBe(
    'アトリエの Mac',
  );
});

test.each([
  ['only spaces', '   ', 'Enter a name.'],
  ['41 characters', 'x'.repeat(41), 'Use 40 characters or fewer.'],
])('refuses a name of %s', async (_, name, expectedError) => {
  await openDevices();
  await typeName(name);
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps the typed name when it cannot be saved', async () => {
  const { fakeStorage } = await openDevices();
  await typeName('Front desk');
  fakeStorage.isWriteFailing = true;

  await pressControl('Save');

  expect(screen.getByText(/^The name wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Front desk');
});

test('reports a switch that could not be saved, and leaves it unchanged', async () => {
  const { fakeStorage } = await openDevices();
  fakeStorage.isWriteFailing = true;

  await pressControl(AUTO_CONNECT_SWITCH, 'switch');

  expect(screen.getByText('That change wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: AUTO_CONNECT_SWITCH })).toBeChecked();
});
