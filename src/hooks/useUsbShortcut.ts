import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useState } from 'react';

import { startQuickUsbCheck } from '@/domain/usb/usbCheck';
import { useStores } from '@/providers/StoresProvider';

interface UsbShortcut {
  isProbing: boolean;
  connectOrOpenSetup(): void;
}

/** "Use USB": connects if a Pro user's link is already up, and opens the setup otherwise. */
export function useUsbShortcut(): UsbShortcut {
  const router = useRouter();
  const { entitlement, sessionController } = useStores();
  const [isProbing, setIsProbing] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isProbing) return;
      const cancelProbe = startQuickUsbCheck(sessionController, (isLinkUp) => {
        setIsProbing(false);
        if (!isLinkUp) router.navigate('/usb-setup');
      });
      return () => {
        cancelProbe();
        setIsProbing(false);
      };
    }, [isProbing, router, sessionController]),
  );

  function connectOrOpenSetup(): void {
    if (entitlement.getState().isPro) setIsProbing(true);
    else router.navigate('/usb-setup');
  }

  return { isProbing, connectOrOpenSetup };
}
