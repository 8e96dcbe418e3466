import { connectScenarios } from './connect';
import { displayScenarios } from './display';
import { proScenarios } from './pro';
import { startScenarios } from './start';
import type { Scenario } from './types';
import { usbScenarios } from './usb';

/** Every value of the preview's `?scenario=` parameter. */
export const scenarios: Record<string, Scenario> = {
  ...connectScenarios,
  ...displayScenarios,
  ...proScenarios,
  ...usbScenarios,
  ...startScenarios,
};
