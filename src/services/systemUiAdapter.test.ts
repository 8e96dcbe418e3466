import { NavigationBar } from 'expo-navigation-bar';
import { DeviceEventEmitter, StatusBar } from 'react-native';

import { installFakeExpoModule } from '../../tests/support/fakeExpoModules';

installFakeExpoModule('ExpoIntentLauncher', []);
installFakeExpoModule('LocalNetwork', []);
const splashScreen = installFakeExpoModule('ExpoSplashScreen', ['preventAutoHideAsync', 'hide']);
const { createSystemUi } = jest.requireActual('./systemUiAdapter');

beforeEach(() => jest.clearAllMocks());

test('holds the splash screen until hideSplashScreen', () => {
  const systemUi = createSystemUi();
  expect(splashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(splashScreen.hide).not.toHaveBeenCalled();
  systemUi.hideSplashScreen();
  expect(splashScreen.hide).toHaveBeenCalled();
});

test.each([true, false])('setImmersive(%s) applies to both system bars', (isImmersive) => {
  const setters = [StatusBar, NavigationBar].map((bar) =>
    jest.spyOn(bar, 'setHidden').mockImplementation(() => {}),
  );
  createSystemUi().setImmersive(isImmersive);
  expect(setters.map((setHidden) => setHidden.mock.lastCall[0])).toEqual([
    isImmersive,
    isImmersive,
  ]);
});

test('the latest interceptor consumes Back until it unsubscribes', () => {
  const systemUi = createSystemUi();
  const calls = [];
  systemUi.interceptBack(() => calls.push('earlier'));
  const unsubscribe = systemUi.interceptBack(() => calls.push('latest'));
  DeviceEventEmitter.emit('hardwareBackPress');
  unsubscribe();
  DeviceEventEmitter.emit('hardwareBackPress');
  expect(calls).toEqual(['latest', 'earlier']);
});
