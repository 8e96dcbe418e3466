import { renderApp } from './renderApp';
import type { Scenario } from '../../dev/scenarios/types';

/** Starts the app on the Pro tab. */
export function renderPro(scenario?: Scenario) {
  return renderApp({ scenario, initialUrl: '/pro' });
}
