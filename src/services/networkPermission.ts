import { PermissionsAndroid } from 'react-native';

import type { LocalNetwork, PermissionStatus } from '@/domain/discovery/types';
import type { KeyValueStorage } from '@/domain/storage/types';

const PERMISSION = 'android.permission.NEARBY_WIFI_DEVICES';
const FIRST_API_LEVEL_WITH_PERMISSION = 33;
const REFUSAL_KEY = 'networkPermissionRefused';

export type NetworkPermission = Pick<LocalNetwork, 'getPermissionStatus' | 'requestPermission'>;

/** Android reports only granted or not, so a refusal is stored to tell it from "never asked". */
export function createNetworkPermission(
  storage: KeyValueStorage,
  apiLevel: number,
): NetworkPermission {
  if (apiLevel < FIRST_API_LEVEL_WITH_PERMISSION) {
    const getGranted = async (): Promise<PermissionStatus> => 'granted';
    return { getPermissionStatus: getGranted, requestPermission: getGranted };
  }

  // If storage fails, the cost is one more prompt after a restart.
  let isRefused = storage.getItem(REFUSAL_KEY).then(Boolean, () => false);

  async function setRefused(isNowRefused: boolean): Promise<void> {
    if ((await isRefused) === isNowRefused) return;
    isRefused = Promise.resolve(isNowRefused);
    const write = isNowRefused
      ? storage.setItem(REFUSAL_KEY, 'true')
      : storage.removeItem(REFUSAL_KEY);
    await write.catch(() => {});
  }

  return {
    async getPermissionStatus() {
      if (await PermissionsAndroid.check(PERMISSION)) {
        // Android resets the permissions of an unused app, and the prompt can then be shown again.
        await setRefused(false);
        return 'granted';
      }
      return (await isRefused) ? 'denied' : 'undetermined';
    },

    async requestPermission() {
      const isGranted = (await PermissionsAndroid.request(PERMISSION)) === 'granted';
      await setRefused(!isGranted);
      return isGranted ? 'granted' : 'denied';
    },
  };
}
