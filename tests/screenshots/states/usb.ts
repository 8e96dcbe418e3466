import type { Page } from '@playwright/test';

import type { ScreenState } from '../screenState';

const path = '/usb-setup';

function startCheck(page: Page) {
  return page.getByRole('button', { name: 'Check connection' }).click();
}

async function failCheck(page: Page) {
  await page.clock.install();
  await startCheck(page);
  await page.getByText('Looking for your Mac…').waitFor();
  await page.clock.fastForward(20_000);
  await page.getByText('No Mac on the cable yet').waitFor();
}

export const usbStates: ScreenState[] = [
  { name: 'usb-locked', path, isMainState: true },
  {
    name: 'usb-locked-offer',
    path,
    isMainState: true,
    async prepare(page) {
      await page.getByRole('button', { name: 'See Pro plans' }).click();
      await page.getByText('Start free trial').waitFor();
    },
  },
  { name: 'usb-steps', scenario: 'usb-no-developer-mode', path, isMainState: true },
  { name: 'usb-checking', scenario: 'usb-unconfirmed', path, prepare: startCheck },
  {
    name: 'usb-failed-developer-mode',
    scenario: 'usb-no-developer-mode',
    path,
    prepare: failCheck,
  },
  {
    name: 'usb-failed-debugging',
    scenario: 'usb-no-debugging',
    path,
    isMainState: true,
    prepare: failCheck,
  },
  { name: 'usb-failed-cable', scenario: 'usb-no-cable', path, prepare: failCheck },
  { name: 'usb-failed-confirmation', scenario: 'usb-unconfirmed', path, prepare: failCheck },
  { name: 'usb-failed-hidden-settings', scenario: 'usb-hidden-settings', path, prepare: failCheck },
  {
    name: 'usb-connected',
    scenario: 'usb-linked',
    path,
    async prepare(page) {
      await startCheck(page);
      await page.getByText('Approve on Studio MacBook Pro').waitFor();
    },
  },
];
