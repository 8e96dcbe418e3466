import { screen } from '@testing-library/react-native';

import { connectScenarios } from '../../dev/scenarios/connect';
import { pairedScenario } from '../../dev/scenarios/pairing';
import { findStoredPairings, HOST_NAME, tapHost } from '../support/pairingSteps';
import {
  advanceTime,
  confirmDialog,
  pressControl,
  renderApp,
  waitForText,
} from '../support/renderApp';
import { startStreaming } from '../support/startStreaming';

const IDENTITY_CHANGED = 'Computer identity changed — forget and pair again.';

async function failToConnect(scenarioName: keyof typeof connectScenarios) {
  const simulation = await renderApp({ scenario: connectScenarios[scenarioName] });
  await tapHost();
  await advanceTime(6000);
  return simulation;
}

test.each([
  ['version-mismatch', 'Update the companion app'],
  ['identity-changed', IDENTITY_CHANGED],
  ['name-clash', IDENTITY_CHANGED],
  ['unreachable', `Can’t reach ${HOST_NAME}`],
  ['host-busy', `${HOST_NAME} is busy`],
] as const)('in the %s scenario a tap shows "%s"', async (scenarioName, message) => {
  await failToConnect(scenarioName);
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('reports that the Mac ended the stream', async () => {
  const { fakeHost } = await startStreaming();
  fakeHost.endSession();
  await advanceTime(500);
  expect(screen.getByText('Ended on the Mac')).toBeOnTheScreen();
});

test('reports that no decoder accepts the stream', async () => {
  const { fakeDecoder } = await renderApp({ scenario: pairedScenario });
  fakeDecoder.setRejectingConfigs(true);
  await advanceTime(6000);
  expect(screen.getByText('This tablet can’t show that picture')).toBeOnTheScreen();
});

test('Try again starts a new attempt', async () => {
  const { fakeHost } = await failToConnect('host-busy');
  fakeHost.setBusy(false);

  await pressControl('Try again');
  await advanceTime(500);

  expect(screen.getByTestId('pairing-code')).toBeOnTheScreen();
});

test('Dismiss removes the error', async () => {
  await failToConnect('host-busy');
  await pressControl('Dismiss');
  expect(screen.queryByText(/is busy/)).toBeNull();
});

test('an unreachable Mac offers hotspot help', async () => {
  await failToConnect('unreachable');
  await pressControl('Use a hotspot');
  expect(screen.getByText('Connect over a hotspot')).toBeOnTheScreen();
});

test('Forget on an identity error deletes the pairing and clears the error', async () => {
  const simulation = await failToConnect('identity-changed');

  await pressControl('Forget');
  await confirmDialog('Forget');

  expect(findStoredPairings(simulation)).toEqual([]);
  expect(screen.queryByText(IDENTITY_CHANGED)).toBeNull();
});

test('a new Mac with a paired Mac’s name can be paired as a different one', async () => {
  const { fakeHost } = await failToConnect('name-clash');
  await pressControl('Pair as a different Mac');
  await waitForText(/^Approve on/);
  expect(screen.getByTestId('pairing-code')).toHaveTextContent(fakeHost.pairingCode!);
});

test('plays an error haptic on a failure', async () => {
  const { fakeSystemUi } = await failToConnect('host-busy');
  expect(fakeSystemUi.playedHaptics).toEqual(['error']);
});
