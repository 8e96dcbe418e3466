import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { openScenario } from '../e2e/support/preview';

const STATES_DIRECTORY = path.join(__dirname, 'states');

/** One state of one screen. Each file in states/ exports an array of them. */
export interface ScreenState {
  /** Unique. It is the image's file name. */
  name: string;
  /** Default: `first-run`. */
  scenario?: string;
  /** Default: `/`. */
  path?: string;
  /** Also captured at every other size and at 130% font scale, and checked by `npm test`. */
  isMainState?: boolean;
  /** True where the state is an error that React logs to the console. */
  hasExpectedErrors?: boolean;
  /** Drives the started app into the state, and waits until it shows. */
  prepare?(page: Page): Promise<void>;
}

export function loadScreenStates(): ScreenState[] {
  return readdirSync(STATES_DIRECTORY).flatMap((fileName) =>
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- tests are declared synchronously
    Object.values(require(path.join(STATES_DIRECTORY, fileName)))
      .filter(Array.isArray)
      .flat(),
  );
}

/** Opens `state`, and waits for its fonts and the end of its entrances. */
export async function openScreenState(page: Page, state: ScreenState, fontScale?: number) {
  // Under reduced motion an entrance reaches its final frame at once.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openScenario(page, state.scenario, { path: state.path, fontScale });
  await state.prepare?.(page);
  await page.evaluate(async () => {
    await document.fonts.ready;
    const finiteAnimations = document
      .getAnimations()
      .filter((animation) => animation.effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(finiteAnimations.map((animation) => animation.finished));
    // A layout callback, its state update and Reanimated's style each take a frame.
    for (let frameIndex = 0; frameIndex < 3; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}
