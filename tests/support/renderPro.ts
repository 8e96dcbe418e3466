import type { Scenario } from '../../dev/scenarios/types';

import { renderApp } from './renderApp';

/** Starts the app on the Pro tab. */
export function renderPro(scenario?: Scenario) {
  return renderApp({ scenario, initialUrl: '/pro' });
}
