import { screen } from '@testing-library/react-native';

import { pairedScenario } from '../../dev/scenarios/pairing';

import {
  advanceTime,
  advanceUntil,
  fireLayoutEvent,
  renderApp,
  type RenderOptions,
} from './renderApp';

export function waitForPicture() {
  return advanceUntil(() => screen.queryByTestId('video-viewport') !== null);
}

export function layOutDisplay(width: number, height: number) {
  fireLayoutEvent(screen.getByTestId('display'), width, height);
}

/** Starts the app, by default for a free user with a paired Mac, and waits for the picture. */
export async function startStreaming(options: RenderOptions = {}) {
  const simulation = await renderApp({ scenario: pairedScenario, ...options });
  await waitForPicture();
  layOutDisplay(1280, 800);
  await advanceTime(0);
  return simulation;
}
