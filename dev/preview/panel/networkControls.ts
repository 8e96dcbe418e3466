import type { PreviewHandle } from '../previewHandle';

import { type Control, createChoice, createToggle } from './controlTypes';

const LOCATION_LABELS = { wifi: 'Wi-Fi', hotspot: 'Tablet’s hotspot', none: 'No network' };
const PERMISSION_LABELS = { granted: 'Granted', undetermined: 'Not asked yet', denied: 'Denied' };

export function describeNetworkControls(handle: PreviewHandle): Control[] {
  const { fakeLan: lan, fakeHost, fakeDevice } = handle;
  const { isWifiUp, isHotspotUp, isCellularUp, isBlackholed, permissionStatus, promptResult } =
    lan.switches;
  const hostLocation = lan.findSegments(fakeHost).at(0) ?? 'none';
  return [
    createToggle('Tablet Wi-Fi', isWifiUp, (isOn) => lan.setSegmentUp('wifi', isOn)),
    createToggle('Tablet hotspot', isHotspotUp, (isOn) => lan.setSegmentUp('hotspot', isOn)),
    createToggle('Tablet mobile data', isCellularUp, (isOn) => lan.setCellularUp(isOn)),
    createToggle('Hold back all traffic', isBlackholed, (isOn) => lan.setBlackholed(isOn)),
    createChoice('Mac is on', hostLocation, LOCATION_LABELS, (segment) => {
      lan.detachHost(fakeHost);
      if (segment !== 'none') lan.attachHost(fakeHost, { segment });
    }),
    createChoice('Nearby permission', permissionStatus, PERMISSION_LABELS, (status) => {
      // A permission changes in Android's Settings, and the app reads it again when it returns.
      const wasForeground = fakeDevice.isForeground;
      fakeDevice.setForeground(false);
      lan.setPermission(status, promptResult);
      fakeDevice.setForeground(wasForeground);
    }),
    createToggle('Allow when prompted', promptResult === 'granted', (isOn) =>
      lan.setPermission(permissionStatus, isOn ? 'granted' : 'denied'),
    ),
  ];
}
