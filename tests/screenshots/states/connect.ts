import type { Page } from '@playwright/test';

import { waitForPicture } from '../../e2e/support/preview';
import type { ScreenState } from '../screenState';
import { pressButton, relaunchWithoutTimeouts, waitForText } from '../stateSteps';

const HOST_NAME = /Studio MacBook Pro/;

async function openApprovalSheet(page: Page) {
  await pressButton(page, HOST_NAME);
  await page.getByTestId('pairing-code').waitFor();
}

function createTapFailureState(name: string, scenario: string, title: RegExp): ScreenState {
  return {
    name: `connect-error-${name}`,
    scenario,
    async prepare(page) {
      await pressButton(page, HOST_NAME);
      await waitForText(page, title);
    },
  };
}

export const connectStates: ScreenState[] = [
  {
    name: 'connect-searching',
    scenario: 'no-host',
    async prepare(page) {
      await relaunchWithoutTimeouts(page, 3000);
      await waitForText(page, 'Looking for your Mac');
    },
  },
  {
    name: 'connect-list',
    scenario: 'several-hosts',
    isMainState: true,
    prepare: (page) => waitForText(page, 'Mac mini'),
  },
  {
    name: 'connect-unusual-names',
    scenario: 'unusual-names',
    prepare: (page) => waitForText(page, /editing suite/),
  },
  {
    name: 'connect-many-hosts',
    scenario: 'many-hosts',
    prepare: (page) => waitForText(page, 'Lab iMac 64'),
  },
  {
    name: 'connect-empty',
    scenario: 'no-host',
    isMainState: true,
    prepare: (page) => waitForText(page, 'No computer found.'),
  },
  {
    name: 'connect-no-network',
    scenario: 'no-network',
    prepare: (page) => waitForText(page, 'Join a Wi-Fi network'),
  },
  {
    name: 'connect-permission-request',
    scenario: 'permission-request',
    prepare: (page) => waitForText(page, 'Let Sparepane find your Mac'),
  },
  {
    name: 'connect-permission-denied',
    scenario: 'permission-denied',
    prepare: (page) => waitForText(page, 'Permission needed'),
  },
  {
    name: 'connect-countdown',
    scenario: 'countdown',
    prepare: (page) => waitForText(page, /Connecting in 1 s/),
  },
  {
    name: 'connect-connecting',
    scenario: 'unreachable',
    async prepare(page) {
      await pressButton(page, HOST_NAME);
      await waitForText(page, 'Connecting…');
    },
  },
  {
    name: 'connect-retrying',
    scenario: 'paired-unreachable',
    isMainState: true,
    prepare: (page) => waitForText(page, /Trying again/),
  },
  {
    name: 'connect-folded',
    scenario: 'folded',
    prepare: (page) => page.setViewportSize({ width: 840, height: 360 }),
  },
  { name: 'sheet-approval', isMainState: true, prepare: openApprovalSheet },
  {
    name: 'sheet-hotspot-help',
    isMainState: true,
    async prepare(page) {
      await waitForText(page, HOST_NAME);
      await pressButton(page, /Turn on hotspot/);
      await waitForText(page, 'Connect over a hotspot');
    },
  },
  {
    name: 'connect-error-declined',
    async prepare(page) {
      await openApprovalSheet(page);
      await page.evaluate(() => window.sparepaneDev!.fakeHost.declinePairing());
      await waitForText(page, 'Declined on the computer.');
    },
  },
  {
    name: 'connect-error-approval-timeout',
    async prepare(page) {
      await openApprovalSheet(page);
      await page.getByText('The code ran out').waitFor({ timeout: 90_000 });
    },
  },
  createTapFailureState('version-mismatch', 'version-mismatch', /Update the companion app/),
  createTapFailureState('identity-changed', 'identity-changed', /identity changed/),
  { ...createTapFailureState('name-clash', 'name-clash', /identity changed/), isMainState: true },
  createTapFailureState('unreachable', 'unreachable', /Can’t reach/),
  createTapFailureState('busy', 'host-busy', /is busy/),
  createTapFailureState('video-unsupported', 'video-unsupported', /can’t show that picture/),
  {
    name: 'connect-error-connection-lost',
    scenario: 'paired',
    async prepare(page) {
      await waitForPicture(page);
      await page.evaluate(() => window.sparepaneDev!.fakeLan.setSegmentUp('wifi', false));
      await waitForText(page, 'Connection lost');
    },
  },
  {
    name: 'connect-error-ended-on-mac',
    scenario: 'paired',
    async prepare(page) {
      await waitForPicture(page);
      await page.evaluate(() => window.sparepaneDev!.fakeHost.endSession());
      await waitForText(page, 'Ended on the Mac');
    },
  },
];
