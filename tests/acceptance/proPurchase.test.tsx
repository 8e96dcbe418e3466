import { act, screen } from '@testing-library/react-native';

import { proScenarios } from '../../dev/scenarios/pro';
import { pressControl, relaunchApp, renderApp } from '../support/renderApp';
import { renderPro } from '../support/renderPro';

it('acceptance check 11: buying yearly starts a 14-day trial and unlocks USB setup', async () => {
  await renderPro();

  await pressControl(/Yearly/, 'radio');
  await pressControl('Start free trial');
  expect(screen.getByText('Your free trial is on')).toBeOnTheScreen();
  expect(screen.getByText('It ends on March 24, 2027.')).toBeOnTheScreen();

  await pressControl('Connect', 'tab');
  await pressControl('Use USB');
  expect(screen.getByRole('button', { name: 'Check connection' })).toBeOnTheScreen();
});

it('acceptance check 12: offline, Pro shows no prices and the cached status', async () => {
  const simulation = await renderApp({ scenario: proScenarios['pro-subscribed'] });
  await act(async () => {
    simulation.fakeBilling.setOffline(true);
    simulation.fakeLan.setSegmentUp('wifi', false);
  });
  await relaunchApp(simulation);

  await pressControl('Pro', 'tab');

  expect(screen.getByText('Prices unavailable offline')).toBeOnTheScreen();
  expect(screen.getByText('You have Pro')).toBeOnTheScreen();
});

describe('purchase', () => {
  it('buys the selected plan', async () => {
    const { fakeBilling } = await renderPro(proScenarios['pro-ineligible']);
    await pressControl(/Monthly/, 'radio');
    await pressControl('Subscribe monthly');
    expect(fakeBilling.subscription).toMatchObject({ productId: 'monthly', periodType: 'normal' });
  });

  it('plays the success haptic', async () => {
    const { fakeSystemUi } = await renderPro();
    await pressControl('Start free trial');
    expect(fakeSystemUi.playedHaptics).toEqual(['success']);
  });

  it('takes no second press while the store is working', async () => {
    const { fakeBilling } = await renderPro();
    fakeBilling.setPaused(true);
    await pressControl('Start free trial');
    expect(screen.getByRole('button', { name: 'Waiting for Google Play…' })).toBeDisabled();
  });

  it('shows no error after a cancel', async () => {
    const { fakeBilling, fakeSystemUi } = await renderPro();
    fakeBilling.setPurchaseOutcome('cancelled');
    await pressControl('Start free trial');
    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
    expect(fakeSystemUi.playedHaptics).toEqual([]);
  });

  it('reports a refusal and stays on the free plan', async () => {
    const { fakeSystemUi } = await renderPro(proScenarios['pro-refused']);
    await pressControl('Start free trial');
    expect(screen.getByText('Google Play refused the request')).toBeOnTheScreen();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
    expect(fakeSystemUi.playedHaptics).toEqual(['error']);
  });

  it('removes a message on Dismiss', async () => {
    await renderPro(proScenarios['pro-refused']);
    await pressControl('Start free trial');
    await pressControl('Dismiss');
    expect(screen.queryByText('Google Play refused the request')).toBeNull();
  });

  it('reports a pending payment and stays on the free plan', async () => {
    await renderPro(proScenarios['pro-pending']);
    await pressControl('Start free trial');
    expect(screen.getByText('Your payment is pending')).toBeOnTheScreen();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  it('replaces the pending message with Pro when the payment completes', async () => {
    const { fakeBilling } = await renderPro(proScenarios['pro-pending']);
    await pressControl('Start free trial');
    await act(async () => fakeBilling.grantSubscription());
    expect(screen.getByText('You have Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Your payment is pending')).toBeNull();
  });

  it('does not sell the current plan again', async () => {
    await renderPro(proScenarios['pro-subscribed']);
    expect(screen.getByRole('button', { name: 'This is your plan' })).toBeDisabled();
  });

  it('changes the plan', async () => {
    await renderPro(proScenarios['pro-subscribed']);
    await pressControl(/Monthly/, 'radio');
    await pressControl('Switch to monthly');
    expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/Current plan/);
  });
});

describe('Restore purchases', () => {
  it('turns on Pro for a subscription that the store finds', async () => {
    await renderPro(proScenarios['pro-restorable']);
    await pressControl('Restore purchases');
    expect(screen.getByText('Purchases restored')).toBeOnTheScreen();
    expect(screen.getByText('Pro active')).toBeOnTheScreen();
  });

  it.each([
    ['pro-ineligible', 'Nothing to restore'],
    ['pro-offline', 'Can’t reach Google Play'],
    ['pro-store-unavailable', 'Google Play billing isn’t available'],
  ] as const)('reports in %s: %s', async (scenarioName, expectedTitle) => {
    await renderPro(proScenarios[scenarioName]);
    await pressControl('Restore purchases');
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('keeps cached Pro when it fails', async () => {
    await renderPro(proScenarios['pro-offline-cached']);
    await pressControl('Restore purchases');
    expect(screen.getByText('Pro active')).toBeOnTheScreen();
  });
});

describe('store pages', () => {
  it("opens the current subscription's page", async () => {
    const { fakeBilling } = await renderPro(proScenarios['pro-subscribed']);
    await pressControl('Manage subscription');
    expect(fakeBilling.openedPages).toEqual([{ page: 'manage', productId: 'yearly' }]);
  });

  it('opens the redeem page', async () => {
    const { fakeBilling } = await renderPro();
    await pressControl('Redeem a code');
    expect(fakeBilling.openedPages).toEqual([{ page: 'redeem' }]);
  });

  it.each(['Manage subscription', 'Redeem a code'])('says so when %s cannot open', async (name) => {
    await renderPro(proScenarios['pro-no-store-pages']);
    await pressControl(name);
    expect(screen.getByText('Google Play didn’t open')).toBeOnTheScreen();
  });
});
