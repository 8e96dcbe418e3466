import { expect, type Page } from '@playwright/test';

interface ScenarioOptions {
  /** The route to open. */
  path?: string;
  fontScale?: number;
  hasPanel?: boolean;
}

/** Opens the preview and waits until the app has replaced its splash screen. */
export async function openScenario(
  page: Page,
  scenario = 'first-run',
  { path = '/', fontScale, hasPanel = false }: ScenarioOptions = {},
) {
  const parameters = new URLSearchParams({ scenario });
  if (!hasPanel) parameters.set('panel', 'off');
  if (fontScale) parameters.set('fontScale', String(fontScale));
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${parameters}`);
  await waitForApp(page);
}

export async function waitForApp(page: Page) {
  await page.waitForFunction(() => window.sparepaneDev?.fakeSystemUi.isSplashVisible === false);
  for (const frame of page.frames()) await expect(frame.getByTestId('splash')).toBeHidden();
}

/** Waits until Display has shown a decoded frame. */
export async function waitForPicture(page: Page) {
  await expect(page.getByTestId('video-viewport')).toBeVisible();
}

/** Returns the state of the simulated Mac's desktop. Use it with `expect.poll`. */
export function getDesktopState(page: Page) {
  return page.evaluate(() => window.sparepaneDev!.desktop!);
}

/** Converts a normalized point of the picture, such as one of `desktopLayout`, to CSS pixels. */
export async function mapPictureToPage(page: Page, { x, y }: { x: number; y: number }) {
  const picture = (await page.getByTestId('video-viewport').boundingBox())!;
  return { x: picture.x + x * picture.width, y: picture.y + y * picture.height };
}
