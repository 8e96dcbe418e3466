import { NavigationBar } from 'expo-navigation-bar';
import { AppState, DeviceEventEmitter, StatusBar } from 'react-native';

import { installFakeExpoModule } from '../../tests/support/fakeExpoModules';

installFakeExpoModule('ExpoIntentLauncher', []);
installFakeExpoModule('LocalNetwork', []);
const splashScreen = installFakeExpoModule('ExpoSplashScreen', ['preventAutoHideAsync', 'hide']);
const { createSystemUi } = jest.requireActual('./systemUiAdapter');

beforeEach(() => jest.clearAllMocks());

test('holds the splash screen until hideSplashScreen', () => {
  const systemUi = createSystemUi(36);
  expect(splashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(splashScreen.hide).not.toHaveBeenCalled();
  systemUi.hideSplashScreen();
  expect(splashScreen.hide).toHaveBeenCalled();
});

test.each([true, false])('setImmersive(%s) applies to both system bars', (isImmersive) => {
  const setters = [StatusBar, NavigationBar].map((bar) =>
    jest.spyOn(bar, 'setHidden').mockImplementation(() => {}),
  );
  createSystemUi(36).setImmersive(isImmersive);
  expect(setters.map((setHidden) => setHidden.mock.lastCall[0])).toEqual([
    isImmersive,
    isImmersive,
  ]);
});

describe('a return to the app on API 29', () => {
  function recordBarChangesOnReturn(isImmersive) {
    const setHidden = jest.spyOn(NavigationBar, 'setHidden').mockImplementation(() => {});
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    createSystemUi(29).setImmersive(isImmersive);
    setHidden.mockClear();
    const [, handleAppState] = addEventListener.mock.lastCall;
    handleAppState('active');
    return setHidden.mock.calls.flat();
  }

  test('hides the bars again while immersive', () => {
    expect(recordBarChangesOnReturn(true)).toEqual([false, true]);
  });

  test('leaves the bars alone otherwise', () => {
    expect(recordBarChangesOnReturn(false)).toEqual([]);
  });
});

test('the latest interceptor consumes Back until it unsubscribes', () => {
  const systemUi = createSystemUi(36);
  const calls = [];
  systemUi.interceptBack(() => calls.push('earlier'));
  const unsubscribe = systemUi.interceptBack(() => calls.push('latest'));
  DeviceEventEmitter.emit('hardwareBackPress');
  unsubscribe();
  DeviceEventEmitter.emit('hardwareBackPress');
  expect(calls).toEqual(['latest', 'earlier']);
});
