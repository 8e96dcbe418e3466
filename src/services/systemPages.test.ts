import { installFakeExpoModule } from '../../tests/support/fakeExpoModules';

const intentLauncher = installFakeExpoModule('ExpoIntentLauncher', ['startActivity']);
const { openSystemPage } = jest.requireActual('./systemPages');

/** Returns the actions that opened on a device that lacks `missingActions`. */
async function listOpenedActions(page, missingActions) {
  const openedActions = [];
  intentLauncher.startActivity.mockImplementation(async (action) => {
    if (missingActions.includes(action)) throw new Error('ActivityNotFoundException');
    openedActions.push(action);
  });
  await openSystemPage(page);
  return openedActions;
}

test('opens the hotspot page', async () => {
  expect(await listOpenedActions('hotspot', [])).toEqual(['android.settings.TETHER_SETTINGS']);
});

test('opens the wireless page on a device without a hotspot page', async () => {
  expect(await listOpenedActions('hotspot', ['android.settings.TETHER_SETTINGS'])).toEqual([
    'android.settings.WIRELESS_SETTINGS',
  ]);
});

test('opens Settings itself if no nearer page exists', async () => {
  expect(await listOpenedActions('deviceInfo', ['android.settings.DEVICE_INFO_SETTINGS'])).toEqual([
    'android.settings.SETTINGS',
  ]);
});
