import type { MouseEmulation } from '../pointer/pointerReading';
import type { PreviewHandle } from '../previewHandle';

import {
  type Control,
  createChoice,
  createToggle,
  type SliderControl,
  type ToggleControl,
} from './controlTypes';

const DEVICE_LABELS = { mouse: 'Mouse', touch: 'Finger', pen: 'Pen' };
const PRESSURE_RANGE = { min: 0.05, max: 1, step: 0.05 };
const TILT_RANGE_DEG = { min: -70, max: 70, step: 5 };
const API_LEVEL_LABELS = { '36': 'Android 16', '37': 'Android 17' };

export function describeTabletControls(handle: PreviewHandle): Control[] {
  const { fakeDevice: device, fakeStorage, fakeKeyStore } = handle;
  return [
    createToggle('Folded', device.isFolded, (isOn) => device.setFolded(isOn)),
    createToggle('App in the background', !device.isForeground, (isOn) =>
      device.setForeground(!isOn),
    ),
    bindToggle('Storage reads fail', fakeStorage, 'isReadFailing'),
    bindToggle('Storage writes fail', fakeStorage, 'isWriteFailing'),
    bindToggle('Key store reads fail', fakeKeyStore, 'isReadFailing'),
  ];
}

export function describeUsbControls({ fakeDevice, fakeLan, fakeHost }: PreviewHandle): Control[] {
  const status = fakeDevice.getUsbStatus();
  return [
    createToggle('Developer options', status.isDeveloperModeReported, (isDeveloperModeReported) =>
      fakeDevice.setUsbStatus({ isDeveloperModeReported }),
    ),
    createToggle('USB debugging', status.isDebuggingReported, (isDebuggingReported) =>
      fakeDevice.setUsbStatus({ isDebuggingReported }),
    ),
    createToggle('Cable connected', status.isCableConnected, (isCableConnected) => {
      fakeDevice.setUsbStatus({ isCableConnected });
      if (!isCableConnected) fakeLan.setUsbHost(null);
    }),
    createToggle('Confirmed on the Mac', fakeLan.switches.isUsbConnected, (isOn) => {
      if (isOn) fakeDevice.setUsbStatus({ isCableConnected: true });
      fakeLan.setUsbHost(isOn ? fakeHost : null);
    }),
    createChoice<string>('System', String(status.apiLevel), API_LEVEL_LABELS, (apiLevel) =>
      fakeDevice.setUsbStatus({ apiLevel: Number(apiLevel) }),
    ),
  ];
}

export function describePointerControls({ mouseEmulation: mouse }: PreviewHandle): Control[] {
  const deviceChoice = createChoice('Mouse acts as', mouse.device, DEVICE_LABELS, (device) => {
    mouse.device = device;
  });
  if (mouse.device !== 'pen') return [deviceChoice];
  return [
    deviceChoice,
    { ...bindSlider('Pressure', mouse, 'pressure'), range: PRESSURE_RANGE, unit: '' },
    { ...bindSlider('Tilt right', mouse, 'tiltX'), range: TILT_RANGE_DEG, unit: '°' },
    { ...bindSlider('Tilt down', mouse, 'tiltY'), range: TILT_RANGE_DEG, unit: '°' },
    bindToggle('Eraser', mouse, 'isEraser'),
    bindToggle('Side button held', mouse, 'isSideButtonHeld'),
  ];
}

function bindToggle<Key extends string>(
  label: string,
  target: Record<NoInfer<Key>, boolean>,
  key: Key,
): ToggleControl {
  return createToggle(label, target[key], (isOn) => {
    target[key] = isOn;
  });
}

function bindSlider(
  label: string,
  mouse: MouseEmulation,
  key: 'pressure' | 'tiltX' | 'tiltY',
): Omit<SliderControl, 'range' | 'unit'> {
  return {
    kind: 'slider',
    label,
    value: mouse[key],
    onChange(value) {
      mouse[key] = value;
    },
  };
}
