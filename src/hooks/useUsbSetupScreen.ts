import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/providers/StoresProvider';

export function useUsbSetupScreen(): { isPro: boolean; goBack(): void } {
  const router = useRouter();
  const { entitlement, session: sessionStore } = useStores();
  const isPro = useStore(entitlement, (state) => state.isPro);

  // Connect shows the errors of every transport.
  useEffect(
    () =>
      sessionStore.subscribe(({ session }, previous) => {
        const hasFailed = session.state === 'failed' && previous.session !== session;
        if (hasFailed && session.transport === 'usb') router.dismissTo('/');
      }),
    [router, sessionStore],
  );

  return { isPro, goBack: () => router.dismissTo('/') };
}
