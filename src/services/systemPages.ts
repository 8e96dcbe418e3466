import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';

import type { SystemPage } from './types';

/** Nearest first. Devices omit some pages, such as tethering on a tablet without a modem. */
const PAGE_ACTIONS = {
  wifi: [ActivityAction.WIFI_SETTINGS, ActivityAction.WIRELESS_SETTINGS],
  hotspot: [ActivityAction.TETHER_SETTINGS, ActivityAction.WIRELESS_SETTINGS],
  deviceInfo: [ActivityAction.DEVICE_INFO_SETTINGS],
  developerOptions: [
    ActivityAction.APPLICATION_DEVELOPMENT_SETTINGS,
    ActivityAction.DEVICE_INFO_SETTINGS,
  ],
};

/** Opens `page`, or the nearest Settings page that the device has. */
export async function openSystemPage(page: SystemPage): Promise<void> {
  if (page === 'appSettings') return openSettings();
  for (const action of PAGE_ACTIONS[page]) {
    try {
      await startActivityAsync(action);
      return;
    } catch {
      // No activity handles this action.
    }
  }
  await startActivityAsync(ActivityAction.SETTINGS);
}
