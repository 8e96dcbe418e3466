import { typeScale } from '../../src/theme/tokens';

import { openScenario, waitForApp } from './support/preview';
import { expect, test } from './support/test';

test('an unknown scenario lists the known ones', async ({ page }) => {
  await page.goto('/?scenario=missing');

  await expect(page.getByRole('alert')).toContainText(/Unknown scenario "missing".*paired-pro/);
});

test('a browser without WebCodecs is told what it lacks', async ({ page }) => {
  await page.addInitScript(() => Reflect.deleteProperty(window, 'VideoEncoder'));

  await page.goto('/');

  await expect(page.getByRole('alert')).toContainText('cannot encode and decode H.264');
});

test('a reload keeps the parameters after the router has changed the URL', async ({ page }) => {
  await openScenario(page, 'no-host');
  await page.getByRole('tab', { name: 'Devices' }).click();
  await page.waitForURL(/\/devices/);

  await page.reload();

  await waitForApp(page);
  await expect(page).toHaveURL('/devices?scenario=no-host&panel=off');
});

test('a reload of first-run is a fresh install', async ({ page }) => {
  await openScenario(page, 'first-run');
  await page.getByRole('button', { name: /Studio MacBook Pro/ }).click();
  await page.waitForFunction(() => window.sparepaneDev!.fakeHost.pairingCode);
  await page.evaluate(() => window.sparepaneDev!.fakeHost.approvePairing());
  await page.waitForURL(/\/display/);

  await page.reload();

  await page.getByRole('tab', { name: 'Devices' }).click();
  await expect(page.getByText('No paired computers yet.')).toBeVisible();
});

test('fontScale scales text and its line height', async ({ page }) => {
  await openScenario(page, 'no-host', { fontScale: 1.5 });

  const title = page.getByRole('heading', { name: 'Connect', exact: true });
  await expect(title).toHaveCSS('font-size', `${typeScale.title.fontSize * 1.5}px`);
  await expect(title).toHaveCSS('line-height', `${typeScale.title.lineHeight * 1.5}px`);
});

test('Escape leaves a pushed screen, as Back does', async ({ page }) => {
  await openScenario(page, 'no-host');
  await page.getByRole('button', { name: 'Use USB' }).first().click();
  await page.waitForURL(/\/usb-setup/);

  await page.keyboard.press('Escape');

  await expect(page).not.toHaveURL(/\/usb-setup/);
});
