import { TABLET_SIZES } from '../../dev/preview/tabletSizes';
import { loadScreenStates, openScreenState } from '../screenshots/screenState';

import { expect, test } from './support/test';
import { findYogaDifferences } from './support/yogaLayout';

for (const state of loadScreenStates().filter(({ isMainState }) => isMainState)) {
  test(`${state.name} has the same layout in Yoga at every size`, async ({ page }) => {
    await openScreenState(page, state);

    for (const { id, width, height } of TABLET_SIZES) {
      await page.setViewportSize({ width, height });
      await page.evaluate(() => new Promise(requestAnimationFrame));

      expect.soft(await findYogaDifferences(page), id).toEqual([]);
    }
  });
}

test('the check reports a flex item that Yoga grows from its minimum width', async ({ page }) => {
  await page.setContent(`
    <div id="root" style="display: flex; width: 600px; height: 100px">
      <div style="display: flex; flex: 1; min-width: 200px"></div>
      <div style="display: flex; flex: 1"></div>
    </div>`);

  expect(await findYogaDifferences(page)).toEqual([
    expect.stringContaining('400 × 100 in Yoga'),
    expect.stringContaining('200 × 100 in Yoga'),
  ]);
});
