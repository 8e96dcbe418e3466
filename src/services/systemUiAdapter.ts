import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { openSystemPage } from './systemPages';
import type { SystemUi } from './types';
import { localNetworkModule } from '../../modules/local-network/localNetworkModule';

const KEEP_AWAKE_TAG = 'display';

/** These follow the user's touch feedback setting, and need no VIBRATE permission. */
const HAPTICS = { success: AndroidHaptics.Confirm, error: AndroidHaptics.Reject };

/** Such a request rejects if the activity is gone or the device lacks the feature. Neither has a remedy. */
function ignoreRejection(request: Promise<unknown>): void {
  request.catch(() => {});
}

/** Returns the `SystemUi` of the device, and keeps the splash screen up until `hideSplashScreen`. */
export function createSystemUi(): SystemUi {
  ignoreRejection(SplashScreen.preventAutoHideAsync());
  return {
    hideSplashScreen: () => SplashScreen.hide(),
    lockLandscape: () => ignoreRejection(lockAsync(OrientationLock.LANDSCAPE)),
    setImmersive(isImmersive) {
      StatusBar.setHidden(isImmersive);
      NavigationBar.setHidden(isImmersive);
    },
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
