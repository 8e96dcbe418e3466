import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';

import { localNetworkModule } from '../../modules/local-network/localNetworkModule';

import { openSystemPage } from './systemPages';
import type { SystemUi } from './types';

const KEEP_AWAKE_TAG = 'display';
const FIRST_API_LEVEL_KEEPING_BARS_HIDDEN = 30;

/** These follow the user's touch feedback setting, and need no VIBRATE permission. */
const HAPTICS = { success: AndroidHaptics.Confirm, error: AndroidHaptics.Reject };

/** Such a request rejects if the activity is gone or the device lacks the feature. Neither has a remedy. */
function ignoreRejection(request: Promise<unknown>): void {
  request.catch(() => {});
}

function setSystemBarsHidden(isHidden: boolean): void {
  StatusBar.setHidden(isHidden);
  NavigationBar.setHidden(isHidden);
}

/** Before API 30, Android shows the bars again whenever the user leaves the app and returns. */
function createImmersiveSetter(apiLevel: number): SystemUi['setImmersive'] {
  if (apiLevel >= FIRST_API_LEVEL_KEEPING_BARS_HIDDEN) return setSystemBarsHidden;

  let isImmersive = false;
  AppState.addEventListener('change', (state) => {
    if (state !== 'active' || !isImmersive) return;
    // `NavigationBar.setHidden` ignores a repeat of its last value.
    setSystemBarsHidden(false);
    setSystemBarsHidden(true);
  });
  return (isNowImmersive) => {
    isImmersive = isNowImmersive;
    setSystemBarsHidden(isImmersive);
  };
}

/** Returns the `SystemUi` of the device, and keeps the splash screen up until `hideSplashScreen`. */
export function createSystemUi(apiLevel: number): SystemUi {
  ignoreRejection(SplashScreen.preventAutoHideAsync());
  return {
    hideSplashScreen: () => SplashScreen.hide(),
    lockLandscape: () => ignoreRejection(lockAsync(OrientationLock.LANDSCAPE)),
    setImmersive: createImmersiveSetter(apiLevel),
    setKeepAwake: (isKeptAwake) =>
      ignoreRejection(
        isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      ),
    setWifiLock: (isHeld) => localNetworkModule.setWifiLock(isHeld),
    openSystemPage: (page) => ignoreRejection(openSystemPage(page)),
    playHaptic: (kind) => ignoreRejection(performAndroidHapticsAsync(HAPTICS[kind])),
    getRecommendedTimeout: (timeoutMs) => AccessibilityInfo.getRecommendedTimeoutMillis(timeoutMs),
    interceptBack(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
