import { openScenario, waitForPicture } from './support/preview';
import { expect, test } from './support/test';

test('"Check connection" pairs a new Mac over USB and shows its picture', async ({ page }) => {
  await openScenario(page, 'usb-linked', { path: '/usb-setup' });

  await page.getByRole('button', { name: 'Check connection' }).click();
  await expect(page.getByText('Approve on Studio MacBook Pro')).toBeVisible();
  await page.evaluate(() => window.sparepaneDev!.fakeHost.approvePairing());

  await waitForPicture(page);
});
