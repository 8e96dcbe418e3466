import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  findStoredPairings,
  HOST_NAME,
  openApprovalSheet,
  pairAndStream,
} from '../support/pairingSteps';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  waitForText,
} from '../support/renderApp';
import { waitForPicture } from '../support/startStreaming';

test('acceptance check 3: approving the code on the Mac extends the desktop to the tablet', async () => {
  const { fakeHost } = await renderApp();
  await openApprovalSheet();
  expect(screen.getByTestId('pairing-code')).toHaveTextContent(fakeHost.pairingCode!);

  fakeHost.approvePairing();
  await waitForPicture();

  expect(screen.getByLabelText(`Desktop of ${HOST_NAME}`)).toBeOnTheScreen();
  expect(fakeHost.virtualDisplays).toEqual([
    expect.objectContaining({ mode: 'extended', widthPx: 2560, heightPx: 1600 }),
  ]);
});

test('acceptance check 4: after a relaunch a paired Mac streams without approval', async () => {
  const simulation = await renderApp();
  await pairAndStream(simulation);

  await relaunchApp(simulation);
  expect(screen.queryByTestId('video-viewport')).toBeNull();
  await waitForPicture();

  expect(screen.queryByTestId('pairing-code')).toBeNull();
  expect(simulation.fakeHost.connectionCount).toBe(2);
});

test('acceptance check 5: declining on the Mac closes the sheet and stores nothing', async () => {
  const simulation = await renderApp();
  await openApprovalSheet();

  simulation.fakeHost.declinePairing();
  await waitForText('Declined on the computer.');

  expect(screen.queryByTestId('pairing-code')).toBeNull();
  expect(findStoredPairings(simulation)).toEqual([]);
});

test('stores the pairing once the Mac approves', async () => {
  const simulation = await renderApp();
  await pairAndStream(simulation);
  expect(findStoredPairings(simulation)).toHaveLength(1);
});

test('badges the row "Awaiting approval" behind the sheet', async () => {
  await renderApp();
  await openApprovalSheet();
  expect(screen.getByText('Awaiting approval', { includeHiddenElements: true })).toBeTruthy();
});

test('counts the approval time down from 60 s', async () => {
  await renderApp();
  await openApprovalSheet();
  await advanceTime(13_300);
  expect(screen.getByText('Awaiting approval · 47 s left')).toBeOnTheScreen();
});

test('keeps the screen awake while it awaits approval', async () => {
  const { fakeSystemUi } = await renderApp();
  await openApprovalSheet();
  expect(fakeSystemUi.isKeptAwake).toBe(true);
});

test('reports a timeout when there is no approval within 60 s', async () => {
  await renderApp();
  await openApprovalSheet();
  await advanceTime(60_000);
  expect(screen.getByText('The code ran out')).toBeOnTheScreen();
});

test('Cancel closes the sheet and withdraws the code from the Mac', async () => {
  const { fakeHost } = await renderApp();
  await openApprovalSheet();

  await pressControl('Cancel');
  await advanceTime(100);

  expect(screen.queryByTestId('pairing-code')).toBeNull();
  expect(fakeHost.pairingCode).toBeNull();
});

test('announces the code digit by digit', async () => {
  const { fakeHost } = await renderApp();
  await openApprovalSheet();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    `Pairing code ${[...fakeHost.pairingCode!].join(' ')}`,
  );
});

test('keeps the code on Display for 10 s after pairing', async () => {
  await pairAndStream(await renderApp());

  await advanceTime(9000);
  expect(screen.getByTestId('pairing-code')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.queryByTestId('pairing-code')).toBeNull();
});

test('plays a success haptic on pairing', async () => {
  const simulation = await renderApp();
  await pairAndStream(simulation);
  expect(simulation.fakeSystemUi.playedHaptics).toEqual(['success']);
});
