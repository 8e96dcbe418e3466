import { act, screen } from '@testing-library/react-native';

import type { Scenario } from '../../dev/scenarios/types';
import { usbScenarios } from '../../dev/scenarios/usb';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const CHECKING_TEXT = 'Looking for your Mac…';
const TIMED_OUT_TEXT = 'No Mac on the cable yet';

function renderSetup(scenario?: Scenario) {
  return renderApp({ scenario, initialUrl: '/usb-setup' });
}

async function startCheck(scenario: Scenario = usbScenarios['usb-unconfirmed']) {
  const simulation = await renderSetup(scenario);
  await pressControl('Check connection');
  return simulation;
}

describe('without Pro', () => {
  it('shows the upsell instead of the steps', async () => {
    await renderSetup();
    expect(screen.getByText('USB is part of Pro')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Check connection' })).toBeNull();
  });

  it('shows the steps after a purchase in the offer', async () => {
    await renderSetup();
    await pressControl('See Pro plans');
    await pressControl('Start free trial');
    expect(screen.getByRole('button', { name: 'Check connection' })).toBeOnTheScreen();
  });

  it('returns to the upsell when the offer is closed', async () => {
    await renderSetup();
    await pressControl('See Pro plans');
    await pressControl('Close');
    expect(screen.queryByText('Start free trial')).toBeNull();
  });
});

describe('steps', () => {
  it.each([
    ['Open About tablet', 'deviceInfo'],
    ['Open Developer options', 'developerOptions'],
  ])('%s opens the %s page', async (buttonName, expectedPage) => {
    const { fakeSystemUi } = await renderSetup(usbScenarios['usb-no-developer-mode']);
    await pressControl(buttonName);
    expect(fakeSystemUi.openedPages).toEqual([expectedPage]);
  });

  it('marks a step done without a check', async () => {
    const { fakeDevice } = await renderSetup(usbScenarios['usb-no-cable']);
    fakeDevice.setUsbStatus({ isCableConnected: true });
    await advanceTime(500);
    expect(screen.getByLabelText('Step 3 of 4. Connect the cable. Done')).toBeOnTheScreen();
  });

  it('returns to Connect on Back', async () => {
    await renderSetup(usbScenarios['usb-no-cable']);
    await pressControl('Back');
    expect(screen.getByRole('tab', { name: 'Connect' })).toBeSelected();
  });
});

describe('Check connection', () => {
  it('fails at 20 s and not before', async () => {
    await startCheck();
    await advanceTime(19_999);
    expect(screen.getByText(CHECKING_TEXT)).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText(TIMED_OUT_TEXT)).toBeOnTheScreen();
  });

  it('plays the error haptic when it fails', async () => {
    const { fakeSystemUi } = await startCheck();
    await advanceTime(20_000);
    expect(fakeSystemUi.playedHaptics).toEqual(['error']);
  });

  it.each([
    ['usb-no-developer-mode', /^Step 1 .* still off/],
    ['usb-no-debugging', /^Step 2 .* still off/],
    ['usb-no-cable', /^Step 3 .* sees no computer/],
    ['usb-unconfirmed', /^Step 4 .* didn’t answer/],
    ['usb-hidden-settings', /^Step 1 .* Android doesn’t tell apps/],
  ] as const)('highlights the failing step in %s', async (scenarioName, expectedLabel) => {
    await startCheck(usbScenarios[scenarioName]);
    await advanceTime(20_000);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('removes the highlight once that step is done', async () => {
    const { fakeDevice } = await startCheck(usbScenarios['usb-no-cable']);
    await advanceTime(20_000);
    fakeDevice.setUsbStatus({ isCableConnected: true });
    await advanceTime(500);
    expect(screen.queryByText(TIMED_OUT_TEXT)).toBeNull();
  });

  it('restarts with a fresh 20 s on foreground', async () => {
    const { fakeDevice } = await startCheck();
    await advanceTime(15_000);
    await act(async () => fakeDevice.setForeground(false));
    await act(async () => fakeDevice.setForeground(true));
    await advanceTime(19_999);
    expect(screen.getByText(CHECKING_TEXT)).toBeOnTheScreen();
  });

  it('restarts on foreground after it failed', async () => {
    const { fakeDevice } = await startCheck();
    await advanceTime(20_000);
    await act(async () => fakeDevice.setForeground(false));
    await act(async () => fakeDevice.setForeground(true));
    expect(screen.getByText(CHECKING_TEXT)).toBeOnTheScreen();
  });

  it('does not start by itself on foreground', async () => {
    const { fakeDevice } = await renderSetup(usbScenarios['usb-unconfirmed']);
    await act(async () => fakeDevice.setForeground(false));
    await act(async () => fakeDevice.setForeground(true));
    expect(screen.queryByText(CHECKING_TEXT)).toBeNull();
  });

  it.each(['Cancel', 'Back'])('stops dialing on %s', async (buttonName) => {
    const { fakeLan, fakeHost } = await startCheck();
    await pressControl(buttonName);
    fakeLan.setUsbHost(fakeHost);
    await advanceTime(3_000);
    expect(fakeHost.connectionCount).toBe(0);
  });

  it('gives way to the upsell when Pro expires', async () => {
    const { fakeBilling } = await startCheck();
    await act(async () => fakeBilling.expireSubscription());
    expect(screen.getByText('USB is part of Pro')).toBeOnTheScreen();
  });

  it('finds a link that comes up during the check, and marks every step done', async () => {
    const { fakeLan, fakeHost } = await startCheck();
    await advanceTime(5_000);
    fakeLan.setUsbHost(fakeHost);
    await advanceTime(1_500);
    const behindSheet = { includeHiddenElements: true };
    expect(screen.getByText('Connected by USB', behindSheet)).toBeOnTheScreen();
    expect(screen.getAllByText('Done', behindSheet)).toHaveLength(4);
  });

  it('returns to Connect with the error when the Mac declines', async () => {
    const { fakeHost } = await startCheck(usbScenarios['usb-linked']);
    await advanceTime(500);
    fakeHost.declinePairing();
    await advanceTime(500);
    expect(screen.getByText('Declined on the computer.')).toBeOnTheScreen();
  });

  it('returns to Connect with the error when the companion has another version', async () => {
    const { fakeHost } = await renderSetup(usbScenarios['usb-linked']);
    fakeHost.setProtocolVersion(99);
    await pressControl('Check connection');
    await advanceTime(500);
    expect(screen.getByText('Update the companion app')).toBeOnTheScreen();
  });

  it('shows the steps again when the approval is cancelled', async () => {
    await startCheck(usbScenarios['usb-linked']);
    await advanceTime(500);
    await pressControl('Cancel');
    expect(screen.getByRole('button', { name: 'Check connection' })).toBeOnTheScreen();
  });
});
