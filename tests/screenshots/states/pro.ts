import type { Page } from '@playwright/test';

import type { ScreenState } from '../screenState';

interface ProStateOptions {
  scenario?: string;
  /** The button to press first. */
  buttonName?: string;
  isMainState?: boolean;
}

function createProState(
  name: string,
  expectedText: string,
  options: ProStateOptions = {},
): ScreenState {
  const { scenario = name, buttonName, isMainState } = options;
  return {
    name,
    scenario,
    isMainState,
    path: '/pro',
    async prepare(page) {
      if (buttonName) await page.getByRole('button', { name: buttonName }).click();
      await page.getByText(expectedText).waitFor();
    },
  };
}

async function startUnansweredPurchase(page: Page) {
  await page.getByText('Start free trial').waitFor();
  await page.evaluate(() => window.sparepaneDev!.fakeBilling.setPaused(true));
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await page.getByText('Waiting for Google Play…').waitFor();
}

async function selectMonthlyPlan(page: Page) {
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByText('Switch to monthly').waitFor();
}

export const proStates: ScreenState[] = [
  createProState('pro-trial-eligible', 'Start free trial', {
    scenario: 'first-run',
    isMainState: true,
  }),
  createProState('pro-loading', 'Loading prices…'),
  createProState('pro-ineligible', 'Subscribe yearly'),
  { name: 'pro-purchasing', path: '/pro', prepare: startUnansweredPurchase },
  createProState('pro-pending', 'Your payment is pending', { buttonName: 'Start free trial' }),
  createProState('pro-refused', 'Google Play refused', {
    buttonName: 'Start free trial',
    isMainState: true,
  }),
  createProState('pro-trial', 'Your free trial is on'),
  createProState('pro-subscribed', 'Current plan', { isMainState: true }),
  { name: 'pro-change-plan', scenario: 'pro-subscribed', path: '/pro', prepare: selectMonthlyPlan },
  createProState('pro-expired', 'Pro has ended'),
  createProState('pro-offline', 'Prices unavailable offline'),
  createProState('pro-offline-cached', 'Prices unavailable offline', { isMainState: true }),
  createProState('pro-offline-grace', 'Go online to keep Pro'),
  createProState('pro-offline-lapsed', 'Pro is paused'),
  createProState('pro-store-unavailable', 'Pro isn’t on sale in this version'),
  createProState('pro-restored', 'Purchases restored', {
    scenario: 'pro-restorable',
    buttonName: 'Restore purchases',
  }),
  createProState('pro-nothing-to-restore', 'Nothing to restore', {
    scenario: 'first-run',
    buttonName: 'Restore purchases',
  }),
  createProState('pro-no-store-pages', 'Google Play didn’t open', { buttonName: 'Redeem a code' }),
];
