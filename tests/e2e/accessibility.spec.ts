import { loadScreenStates, openScreenState } from '../screenshots/screenState';
import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/test';

for (const state of loadScreenStates().filter(({ isMainState }) => isMainState)) {
  test(`${state.name} has named controls, 4.5:1 contrast and 48 dp targets`, async ({ page }) => {
    await openScreenState(page, state);

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
