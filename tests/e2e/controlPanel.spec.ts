import type { Page } from '@playwright/test';

import { desktopLayout, getPointInRect } from '../../dev/desktop/layout';

import { getDesktopState, openScenario } from './support/preview';
import { expect, test } from './support/test';

async function openPanel(page: Page, scenario: string) {
  await openScenario(page, scenario, { hasPanel: true });
  return {
    tablet: page.frameLocator('iframe[title="Tablet"]'),
    panel: page.getByRole('complementary', { name: 'Simulation controls' }),
  };
}

test('Approve starts the stream and lists the virtual display', async ({ page }) => {
  const { tablet, panel } = await openPanel(page, 'first-run');
  await tablet.getByRole('button', { name: /Studio MacBook Pro/ }).click();

  await panel.getByRole('button', { name: 'Approve' }).click();

  await expect(tablet.getByTestId('video-viewport')).toBeVisible();
  await expect(panel.getByRole('list', { name: 'Virtual displays' })).toContainText('1280 × 800');
});

test('Approve answers for whichever Mac was tapped', async ({ page }) => {
  const { tablet, panel } = await openPanel(page, 'first-run');
  await page.evaluate(() => void window.sparepaneDev!.addHost('Second Mac'));
  await tablet.getByRole('button', { name: /Second Mac/ }).click();

  await panel.getByRole('button', { name: 'Approve' }).click();

  await expect(tablet.getByTestId('video-viewport')).toBeVisible();
});

test('Decline reaches the tablet', async ({ page }) => {
  const { tablet, panel } = await openPanel(page, 'first-run');
  await tablet.getByRole('button', { name: /Studio MacBook Pro/ }).click();

  await panel.getByRole('button', { name: 'Decline' }).click();

  await expect(tablet.getByText('Declined on the computer.')).toBeVisible();
});

test('a pairing request expands the collapsed panel', async ({ page }) => {
  const { tablet, panel } = await openPanel(page, 'first-run');
  await panel.getByRole('button', { name: 'Hide' }).click();
  await expect(panel).toBeHidden();

  await tablet.getByRole('button', { name: /Studio MacBook Pro/ }).click();

  await expect(panel.getByRole('button', { name: 'Approve' })).toBeVisible();
});

test('Relaunch app keeps the pairing', async ({ page }) => {
  const { tablet, panel } = await openPanel(page, 'first-run');
  await tablet.getByRole('button', { name: /Studio MacBook Pro/ }).click();
  await panel.getByRole('button', { name: 'Approve' }).click();
  await expect(tablet.getByTestId('video-viewport')).toBeVisible();

  await page.getByRole('button', { name: 'Relaunch app' }).click();

  await page.waitForFunction(() => window.sparepaneDev!.fakeHost.connectionCount > 1);
  await expect(tablet.getByTestId('video-viewport')).toBeVisible();
});

for (const buttonName of ['Back (Esc)', 'Three-finger tap']) {
  test(`${buttonName} opens the overlay`, async ({ page }) => {
    const { tablet } = await openPanel(page, 'paired');
    await expect(tablet.getByTestId('video-viewport')).toBeVisible();
    await expect(tablet.getByRole('button', { name: 'Disconnect' })).toBeHidden();

    await page.getByRole('button', { name: buttonName }).click();

    await expect(tablet.getByRole('button', { name: 'Disconnect' })).toBeVisible();
  });
}

test('Three-finger tap opens the overlay right after the mouse hovered as a pen', async ({
  page,
}) => {
  const { tablet, panel } = await openPanel(page, 'paired');
  await panel.getByLabel('Mouse acts as').selectOption('Pen');
  await expect(tablet.getByTestId('video-viewport')).toBeVisible();
  await tablet.getByTestId('pointer-capture').hover();

  await page.getByRole('button', { name: 'Three-finger tap' }).click();

  await expect(tablet.getByRole('button', { name: 'Disconnect' })).toBeVisible();
});

test('the mouse draws as a pen with the set pressure', async ({ page }) => {
  const { tablet, panel } = await openPanel(page, 'paired-pro');
  await panel.getByLabel('Mouse acts as').selectOption('Pen');
  await panel.getByLabel('Pressure').fill('1');
  const picture = tablet.getByTestId('video-viewport');
  await expect(picture).toBeVisible();
  const pictureRect = (await picture.boundingBox())!;
  const paperCenter = getPointInRect(desktopLayout.sketchPaper);
  const { x, y } = getPointInRect(pictureRect, paperCenter.x, paperCenter.y);

  await page.mouse.click(x, y);

  await expect
    .poll(async () => (await getDesktopState(page)).strokes)
    .toMatchObject([{ tool: 'pen', points: [{ x: expect.closeTo(paperCenter.x), width: 22 }] }]);
});

test('the size picker resizes the app’s display', async ({ page }) => {
  await openPanel(page, 'no-host');

  await page.getByLabel('Size').selectOption('960x600');

  await expect
    .poll(() => page.evaluate(() => window.sparepaneDev!.fakeDevice.getDisplayMetrics()))
    .toMatchObject({ widthPx: 960, heightPx: 600, densityDpi: 160, physicalDpi: 160 });
});

test('granting the Nearby permission after a denial lists the Mac again', async ({ page }) => {
  const { tablet, panel } = await openPanel(page, 'first-run');
  await panel.getByText('Network', { exact: true }).click();
  await panel.getByLabel('Nearby permission').selectOption('Denied');
  await expect(tablet.getByText('Allow nearby devices')).toBeVisible();

  await panel.getByLabel('Nearby permission').selectOption('Granted');

  await expect(tablet.getByRole('button', { name: /Studio MacBook Pro/ })).toBeVisible();
});
