import { screen } from '@testing-library/react-native';

import { startScenarios } from '../../dev/scenarios/start';
import { pressControl, renderApp } from '../support/renderApp';

function expectConnectScreen() {
  expect(screen.getByRole('heading', { name: 'Connect' })).toBeOnTheScreen();
}

test('locks landscape', async () => {
  const { fakeSystemUi } = await renderApp();
  expect(fakeSystemUi.isLandscapeLocked).toBe(true);
});

test('hides the splash screen once loaded', async () => {
  const { fakeSystemUi } = await renderApp();
  expect(fakeSystemUi.isSplashVisible).toBe(false);
});

test('keeps the splash screen while storage has not answered', async () => {
  const { fakeSystemUi } = await renderApp({
    scenario: ({ fakeStorage }) => {
      fakeStorage.getItem = () => new Promise(() => {});
    },
  });
  expect(fakeSystemUi.isSplashVisible).toBe(true);
});

test.each([
  ['key-store-unavailable', 'Can’t unlock this tablet’s key'],
  ['storage-unavailable', 'Can’t read your saved computers'],
  ['newer-format', 'Update Sparepane'],
] as const)('the %s scenario shows "%s"', async (scenarioName, expectedTitle) => {
  await renderApp({ scenario: startScenarios[scenarioName] });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('Retry starts the app once the key store answers', async () => {
  const { fakeKeyStore } = await renderApp({ scenario: startScenarios['key-store-unavailable'] });
  fakeKeyStore.isReadFailing = false;
  await pressControl('Retry');
  expectConnectScreen();
});

test('Retry leaves the crash screen once rendering succeeds', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp({ scenario: startScenarios.crash, initialUrl: '/pro' });
  expect(screen.getByText('Sparepane ran into a problem')).toBeOnTheScreen();

  services.getLocale = () => 'en-US';
  await pressControl('Retry');

  expect(screen.getByRole('tab', { name: 'Connect' })).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('an unknown link offers the way back to Connect', async () => {
  await renderApp({ initialUrl: '/no-such-screen' });
  await pressControl('Go to Connect');
  expectConnectScreen();
});

test('a link to Display without a stream opens Connect', async () => {
  await renderApp({ initialUrl: '/display' });
  expectConnectScreen();
});
