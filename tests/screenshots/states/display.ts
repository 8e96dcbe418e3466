import type { Page } from '@playwright/test';

import { waitForPicture } from '../../e2e/support/preview';
import type { ScreenState } from '../screenState';
import { pressButton, waitForText } from '../stateSteps';

/** Long enough for the latency chart to have a few points. */
const HISTORY_DURATION_MS = 3000;

async function openOverlay(page: Page) {
  await waitForPicture(page);
  await page.evaluate(() => window.sparepaneDev!.pressBack());
  await page.getByRole('button', { name: 'Disconnect' }).waitFor();
}

async function openOverlayWithHistory(page: Page) {
  await waitForPicture(page);
  await page.waitForTimeout(HISTORY_DURATION_MS);
  await openOverlay(page);
}

export const displayStates: ScreenState[] = [
  {
    name: 'display-waiting',
    scenario: 'waiting-for-picture',
    prepare: (page) => waitForText(page, 'Waiting for the picture…'),
  },
  { name: 'display-streaming', scenario: 'paired', prepare: waitForPicture },
  {
    name: 'display-letterboxed',
    scenario: 'paired',
    async prepare(page) {
      await waitForPicture(page);
      await page.evaluate(() => window.sparepaneDev!.fakeHost.setResolution(1024, 768));
      await openOverlayWithHistory(page);
    },
  },
  {
    name: 'display-just-paired',
    async prepare(page) {
      await pressButton(page, /Studio MacBook Pro/);
      await page.getByTestId('pairing-code').waitFor();
      await page.evaluate(() => window.sparepaneDev!.fakeHost.approvePairing());
      await waitForPicture(page);
    },
  },
  { name: 'display-first-use-tip', scenario: 'first-stream', prepare: waitForPicture },
  {
    name: 'display-overlay-free',
    scenario: 'paired',
    isMainState: true,
    prepare: openOverlayWithHistory,
  },
  { name: 'display-overlay-pro', scenario: 'paired-pro', prepare: openOverlayWithHistory },
  {
    name: 'display-stylus-sheet',
    scenario: 'paired-pro',
    isMainState: true,
    async prepare(page) {
      await openOverlay(page);
      await pressButton(page, 'Stylus');
      await waitForText(page, 'Hover cursor');
    },
  },
  {
    name: 'display-pro-sheet',
    scenario: 'paired',
    async prepare(page) {
      await openOverlay(page);
      await page.getByRole('switch', { name: 'Input, needs Pro' }).click();
      await waitForText(page, 'Start free trial');
    },
  },
  {
    name: 'display-pro-hint',
    scenario: 'paired',
    async prepare(page) {
      await waitForPicture(page);
      await page.touchscreen.tap(640, 500);
      await waitForText(page, 'Touch and draw with Pro');
    },
  },
  {
    name: 'display-pro-expired',
    scenario: 'paired-pro',
    async prepare(page) {
      await waitForPicture(page);
      await page.evaluate(() => window.sparepaneDev!.fakeBilling.expireSubscription());
      await waitForText(page, 'Pro has ended');
    },
  },
  {
    name: 'display-weak-network',
    scenario: 'weak-network',
    async prepare(page) {
      await waitForText(page, 'Weak network — try USB or hotspot');
      await openOverlay(page);
    },
  },
  {
    name: 'display-reconnecting',
    scenario: 'paired',
    isMainState: true,
    async prepare(page) {
      await waitForPicture(page);
      await page.evaluate(() => window.sparepaneDev!.fakeLan.setBlackholed(true));
      await waitForText(page, 'Reconnecting…');
    },
  },
  {
    name: 'display-no-screen-recording',
    scenario: 'no-screen-recording',
    prepare: (page) => waitForText(page, 'Allow Screen Recording on your Mac'),
  },
  {
    name: 'display-no-accessibility',
    scenario: 'no-accessibility',
    prepare: (page) => waitForText(page, 'Allow Accessibility on your Mac'),
  },
  {
    name: 'display-folded',
    scenario: 'paired',
    async prepare(page) {
      await waitForPicture(page);
      await page.setViewportSize({ width: 840, height: 360 });
      await page.evaluate(() => window.sparepaneDev!.fakeDevice.setFolded(true));
      await waitForText(page, 'Unfold to use as display');
    },
  },
  {
    name: 'display-rotate-hint',
    scenario: 'paired',
    async prepare(page) {
      await waitForPicture(page);
      await page.setViewportSize({ width: 800, height: 1280 });
      await waitForText(page, 'Turn your tablet sideways');
    },
  },
];
