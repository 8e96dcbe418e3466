import { act, screen } from '@testing-library/react-native';

import { proScenarios } from '../../dev/scenarios/pro';
import { advanceTime, pressControl } from '../support/renderApp';
import { renderPro } from '../support/renderPro';

describe('plans', () => {
  it('shows a loading state until the store answers', async () => {
    const { fakeBilling } = await renderPro(proScenarios['pro-loading']);
    expect(screen.getByText('Loading prices…')).toBeOnTheScreen();
    await act(async () => fakeBilling.setPaused(false));
    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it("shows the store's localized prices", async () => {
    await renderPro(({ fakeBilling }) =>
      fakeBilling.setPrices({
        yearly: { localizedPrice: '24,00 €', priceMicros: 24_000_000 },
        monthly: { localizedPrice: '4,00 €', priceMicros: 4_000_000 },
      }),
    );
    expect(screen.getByRole('radio', { name: /Yearly/ })).toHaveTextContent(/Save 50%.*24,00 €/);
    expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/4,00 €/);
  });

  it('hides the yearly saving when there is none', async () => {
    await renderPro(({ fakeBilling }) =>
      fakeBilling.setPrices({
        yearly: { localizedPrice: '¥3,600', priceMicros: 3_600_000_000 },
        monthly: { localizedPrice: '¥300', priceMicros: 300_000_000 },
      }),
    );
    expect(screen.getByRole('radio', { name: /Yearly/ })).not.toHaveTextContent(/Save/);
  });

  it('offers the trial on both plans to an eligible user', async () => {
    await renderPro();
    expect(screen.getAllByText('14-day free trial')).toHaveLength(2);
  });

  it('gives the date of the first payment before a trial', async () => {
    await renderPro();
    expect(screen.getByText('March 24, 2027')).toBeOnTheScreen();
  });

  it('mentions no trial to an ineligible user', async () => {
    await renderPro(proScenarios['pro-ineligible']);
    expect(screen.getByRole('button', { name: 'Subscribe yearly' })).toBeEnabled();
    expect(screen.queryByText(/trial/i)).toBeNull();
  });

  it('states the renewal terms of the selected plan', async () => {
    await renderPro();
    await pressControl(/Monthly/, 'radio');
    expect(
      screen.getByText('Then $2.99 a month, renewing until you cancel in Google Play.'),
    ).toBeOnTheScreen();
  });

  it('shows no plans and no Pro offline without a cache', async () => {
    await renderPro(proScenarios['pro-offline']);
    expect(screen.getByText('Prices unavailable offline')).toBeOnTheScreen();
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  it('loads the plans on Retry', async () => {
    const { fakeBilling } = await renderPro(proScenarios['pro-offline']);
    fakeBilling.isOffline = false;
    await pressControl('Retry');
    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('loads the plans when the network changes', async () => {
    const { fakeBilling, fakeLan } = await renderPro(proScenarios['pro-offline']);
    fakeBilling.isOffline = false;
    await act(async () => fakeLan.setCellularUp(true));
    await advanceTime(0);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('offers no purchase when the store is unavailable', async () => {
    await renderPro(proScenarios['pro-store-unavailable']);
    expect(screen.getByText('Pro isn’t on sale in this version')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('status', () => {
  it.each([
    ['pro-trial', 'Pro trial', 'It ends on March 24, 2027.'],
    ['pro-subscribed', 'Pro active', 'Paid through March 9, 2028.'],
    ['pro-offline-grace', 'Pro active', /Pro stays on until March 12, 2027\./],
    ['pro-offline-lapsed', 'Free plan', /hasn’t confirmed a renewal since February 28, 2027\./],
    ['pro-expired', 'Free plan', 'Your subscription ran out on February 28, 2027.'],
  ] as const)('shows the status and its date in %s', async (scenarioName, badge, message) => {
    await renderPro(proScenarios[scenarioName]);
    expect(screen.getByText(badge)).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('shows an expiry while the screen is open', async () => {
    const { fakeBilling } = await renderPro(proScenarios['pro-subscribed']);
    await act(async () => fakeBilling.expireSubscription());
    expect(screen.getByText('Pro has ended')).toBeOnTheScreen();
  });
});
