import type { ScreenState } from '../screenState';
import { waitForText } from '../stateSteps';

export const startStates: ScreenState[] = [
  {
    name: 'start-splash',
    async prepare(page) {
      await page.evaluate(() => {
        // The splash stays for as long as storage is loading.
        window.sparepaneDev!.fakeStorage.getItem = () => new Promise(() => {});
        window.sparepaneDev!.relaunchApp();
      });
      await page
        .getByTestId('splash')
        .locator('img')
        .evaluate((image: HTMLImageElement) => image.decode());
    },
  },
  { name: 'start-key-store-unavailable', scenario: 'key-store-unavailable', isMainState: true },
  { name: 'start-storage-unavailable', scenario: 'storage-unavailable' },
  { name: 'start-newer-format', scenario: 'newer-format' },
  {
    name: 'start-crash',
    scenario: 'crash',
    hasExpectedErrors: true,
    prepare: (page) => waitForText(page, 'Sparepane ran into a problem'),
  },
  {
    name: 'start-unknown-route',
    path: '/no-such-screen',
    prepare: (page) => waitForText(page, 'That link leads nowhere'),
  },
];
