import type { Page } from '@playwright/test';

import type { ScreenState } from '../screenState';
import { pressButton } from '../stateSteps';

function openSection(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export const settingsStates: ScreenState[] = [
  ...['Display', 'Connection', 'About'].map((section) => ({
    name: `settings-${section.toLowerCase()}`,
    path: '/settings',
    isMainState: true,
    prepare: (page: Page) => openSection(page, section),
  })),
  { name: 'settings-notices', path: '/notices', isMainState: true },
  {
    name: 'settings-notices-license',
    path: '/notices',
    prepare: (page) => pressButton(page, /^zustand/),
  },
];
