import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { findLowContrastText } from './textContrast';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** These concern the HTML document or a keyboard's scrolling, neither of which exists on Android. */
const BROWSER_ONLY_RULES = ['document-title', 'html-has-lang', 'scrollable-region-focusable'];
const MIN_TARGET_DP = 48;
const CONTROL_ROLES = ['button', 'link', 'tab', 'switch', 'radio', 'checkbox', 'slider'];
const CONTROL_SELECTOR = [
  'button, a[href], input, textarea',
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
].join(', ');

async function findAxeViolations(page: Page) {
  const { violations, incomplete } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const unmeasuredTextSelectors = (
    incomplete.find(({ id }) => id === 'color-contrast')?.nodes ?? []
  )
    // `nonBmp` marks an icon glyph.
    .filter(({ any }) => any[0].data?.messageKey !== 'nonBmp')
    .map(({ target }) => String(target));
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary} in ${html}`),
    ),
    ...(await findLowContrastText(page, unmeasuredTextSelectors)),
  ];
}

function findSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSizeDp) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSizeDp)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth} × ${offsetHeight} dp`,
        ),
    MIN_TARGET_DP,
  );
}

/** Returns one line per missing name, invalid role, contrast under 4.5:1 or target under 48 dp. */
export async function findAccessibilityViolations(page: Page) {
  return [...(await findSmallTargets(page)), ...(await findAxeViolations(page))];
}
