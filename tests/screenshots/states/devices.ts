import type { Page } from '@playwright/test';

import type { ScreenState } from '../screenState';
import { pressButton, waitForText } from '../stateSteps';

const DEVICE_LIST = { scenario: 'several-hosts', path: '/devices' };

async function typeName(page: Page, name: string) {
  await pressButton(page, 'Rename Office iMac');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}

export const devicesStates: ScreenState[] = [
  { name: 'devices-empty', path: '/devices', isMainState: true },
  {
    ...DEVICE_LIST,
    name: 'devices-list',
    isMainState: true,
    prepare: (page) => waitForText(page, /^Nearby$/),
  },
  {
    ...DEVICE_LIST,
    name: 'devices-rename',
    isMainState: true,
    prepare: (page) => typeName(page, 'Front desk iMac'),
  },
  { ...DEVICE_LIST, name: 'devices-rename-empty', prepare: (page) => typeName(page, '') },
  {
    ...DEVICE_LIST,
    name: 'devices-rename-too-long',
    prepare: (page) => typeName(page, 'The iMac by the window on the second floor'),
  },
  {
    ...DEVICE_LIST,
    name: 'devices-forget',
    prepare: (page) => pressButton(page, 'Forget Office iMac'),
  },
  {
    ...DEVICE_LIST,
    name: 'devices-save-failed',
    async prepare(page) {
      await page.evaluate(() => (window.sparepaneDev!.fakeStorage.isWriteFailing = true));
      await page.getByRole('switch').first().click();
      await waitForText(page, 'That change wasn’t saved');
    },
  },
];
