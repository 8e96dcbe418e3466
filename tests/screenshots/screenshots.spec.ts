import path from 'node:path';

import { TABLET_SIZES } from '../../dev/preview/tabletSizes';
import { findAccessibilityViolations } from '../e2e/support/accessibility';
import { expect, test } from '../e2e/support/test';

import { loadScreenStates, openScreenState } from './screenState';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../dist/screenshots');

const [defaultVariant, ...otherSizeVariants] = TABLET_SIZES.map(({ id, width, height }) => ({
  id,
  viewport: { width, height },
  fontScale: 1,
}));
const largeTextVariant = { ...defaultVariant, id: `${defaultVariant.id}-font130`, fontScale: 1.3 };

for (const state of loadScreenStates()) {
  test.describe(() => {
    test.use({ hasExpectedErrors: state.hasExpectedErrors });
    const extraVariants = state.isMainState ? [...otherSizeVariants, largeTextVariant] : [];
    for (const { id, viewport, fontScale } of [defaultVariant, ...extraVariants]) {
      test(`${state.name} at ${id}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        await openScreenState(page, state, fontScale);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, id, `${state.name}.png`) });
        expect(await findAccessibilityViolations(page)).toEqual([]);
      });
    }
  });
}
