import type { ScreenState } from '../screenState';

export const splashStates: ScreenState[] = [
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
];
