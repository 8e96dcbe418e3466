import { AppState, Dimensions } from 'react-native';

import { installFakeExpoModule } from '../../tests/support/fakeExpoModules';

installFakeExpoModule('DeviceStatus', []);
const { createDeviceStatus } = jest.requireActual('./deviceStatusAdapter');

function setAppState(state) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener(state);
}

test('emits foregroundChanged once per change, after updating isForeground', () => {
  const device = createDeviceStatus();
  const observedValues = [];
  device.on('foregroundChanged', () => observedValues.push(device.isForeground));
  ['active', 'background', 'background', 'active'].forEach(setAppState);
  expect(observedValues).toEqual([false, true]);
});

test('emits displayChanged when the device folds', () => {
  const onDisplayChanged = jest.fn();
  createDeviceStatus().on('displayChanged', onDisplayChanged);
  const coverScreen = { width: 880, height: 360, scale: 2.6, fontScale: 1 };
  Dimensions.set({ window: coverScreen, screen: coverScreen });
  expect(onDisplayChanged).toHaveBeenCalledTimes(1);
});
