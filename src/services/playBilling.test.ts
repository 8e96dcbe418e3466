import { Linking } from 'react-native';

import appConfig from '../../app.json';

import { playBilling } from './playBilling';

const openURL = jest.spyOn(Linking, 'openURL');

beforeEach(() => openURL.mockReset().mockResolvedValue(true));

it.each([
  ['getPlans', () => playBilling.getPlans()],
  ['purchase', () => playBilling.purchase('yearly')],
  ['restore', () => playBilling.restore()],
  ['getEntitlement', () => playBilling.getEntitlement()],
])('rejects %s with storeUnavailable', async (_, request) => {
  await expect(request()).rejects.toMatchObject({ code: 'storeUnavailable' });
});

it("opens a subscription's page with the package name of app.json", async () => {
  await playBilling.openManage('monthly');
  expect(openURL).toHaveBeenCalledWith(
    `https://play.google.com/store/account/subscriptions?sku=monthly&package=${appConfig.expo.android.package}`,
  );
});

it('opens the list of subscriptions when there is no product', async () => {
  await playBilling.openManage(null);
  expect(openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});

it('opens the redeem page', async () => {
  await playBilling.openRedeem();
  expect(openURL).toHaveBeenCalledWith('https://play.google.com/redeem');
});

it('rejects with storeUnavailable when no app opens the page', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await expect(playBilling.openRedeem()).rejects.toMatchObject({ code: 'storeUnavailable' });
});
