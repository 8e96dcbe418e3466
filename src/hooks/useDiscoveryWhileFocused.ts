import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { HostListScreen } from '@/domain/session/types';
import { useStores } from '@/providers/StoresProvider';

/** Keeps discovery running while the calling screen is in front. */
export function useDiscoveryWhileFocused(screen: HostListScreen): void {
  const { sessionController } = useStores();
  useFocusEffect(
    useCallback(() => sessionController.showHostList(screen), [sessionController, screen]),
  );
}
