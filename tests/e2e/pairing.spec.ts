import type { Page } from '@playwright/test';

import { expectDesktopPixels } from './support/decodedPixels';
import { openScenario, waitForPicture } from './support/preview';
import { expect, test } from './support/test';

/** Taps the Mac, and returns the code on the Mac's screen. */
async function requestPairing(page: Page) {
  await openScenario(page, 'first-run');
  await page.getByRole('button', { name: /Studio MacBook Pro/ }).click();
  const code = await page.waitForFunction(() => window.sparepaneDev!.fakeHost.pairingCode);
  return (await code.jsonValue())!;
}

test('the tablet shows the same six digits as the Mac', async ({ page }) => {
  const pairingCode = await requestPairing(page);

  expect(pairingCode).toMatch(/^\d{6}$/);
  await expect(page.getByRole('dialog')).toContainText(new RegExp([...pairingCode].join('\\s*')));
});

test('acceptance check 3: approval shows the desktop and adds a monitor', async ({ page }) => {
  await requestPairing(page);

  await page.evaluate(() => window.sparepaneDev!.fakeHost.approvePairing());

  await waitForPicture(page);
  await expectDesktopPixels(page);
  expect(await page.evaluate(() => window.sparepaneDev!.fakeHost.virtualDisplays)).toMatchObject([
    { mode: 'extended', codec: 'h264', widthPx: 1280, heightPx: 800 },
  ]);
});

test('pairing and streaming make no request beyond the page’s origin', async ({
  page,
  baseURL,
}) => {
  const requestedHosts = new Set<string>();
  const recordUrl = (url: string) =>
    /^(http|ws)/.test(url) && requestedHosts.add(new URL(url).host);
  page.context().on('request', (request) => recordUrl(request.url()));
  page.on('websocket', (socket) => recordUrl(socket.url()));

  await requestPairing(page);
  await page.evaluate(() => window.sparepaneDev!.fakeHost.approvePairing());
  await waitForPicture(page);

  expect([...requestedHosts]).toEqual([new URL(baseURL!).host]);
});

test('acceptance check 9: a forgotten Mac disappears, and the next connect needs approval', async ({
  page,
}) => {
  await openScenario(page, 'paired', { path: '/devices' });

  await page.getByRole('button', { name: 'Forget Studio MacBook Pro' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Forget' }).click();
  await expect(page.getByText('No paired computers yet.')).toBeVisible();

  await page.getByRole('tab', { name: 'Connect' }).click();
  await page.getByRole('button', { name: /Studio MacBook Pro/ }).click();
  await expect(page.getByRole('dialog')).toContainText('Approve on Studio MacBook Pro');
});
