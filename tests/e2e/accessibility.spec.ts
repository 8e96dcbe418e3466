import { loadScreenStates, openScreenState } from '../screenshots/screenState';

import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/test';

for (const state of loadScreenStates().filter(({ isMainState }) => isMainState)) {
  test(`${state.name} has named controls, 4.5:1 contrast and 48 dp targets`, async ({ page }) => {
    await openScreenState(page, state);

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}

test.describe('the check', () => {
  const gradientStyle = 'background: linear-gradient(#111, #222)';

  for (const [fault, html, expectedMessage] of [
    [
      'a control without a name',
      '<button style="width: 48px; height: 48px"></button>',
      'button-name',
    ],
    ['a 47 dp target', '<button style="width: 48px; height: 47px">OK</button>', 'target-size'],
    ['faint text', '<p style="color: #aaa">Faint</p>', 'color-contrast'],
    [
      'faint text on a gradient',
      `<div style="${gradientStyle}"><p style="color: #fff5">Faint</p></div>`,
      'color-contrast',
    ],
  ]) {
    test(`reports ${fault}`, async ({ page }) => {
      await page.setContent(html);

      expect(await findAccessibilityViolations(page)).toEqual([
        expect.stringContaining(expectedMessage),
      ]);
    });
  }
});
