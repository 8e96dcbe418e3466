import { useState } from 'react';
import { useStore } from 'zustand';

import type { ActiveSession } from '@/domain/session/types';
import { useStores } from '@/providers/StoresProvider';

type Advice = 'inputNotPermitted' | 'rotate' | 'tip';

interface DisplayNoticesModel {
  isNetworkWeak: boolean;
  /** The most urgent advice that has not been dismissed. One shows at a time. */
  advice: Advice | undefined;
  /** Hides `advice` for this stream, and the first-use tip permanently. */
  dismissAdvice(advice: Advice): void;
}

export function useDisplayNotices(stream: ActiveSession, isPortrait: boolean): DisplayNoticesModel {
  const stores = useStores();
  const isNetworkWeak = useStore(stores.session, (state) => !!state.statistics?.isNetworkWeak);
  const isPro = useStore(stores.entitlement, (state) => state.isPro);
  const { preferences, updatePreferences } = useStore(stores.preferences);
  const [dismissedAdvice, setDismissedAdvice] = useState<Advice[]>([]);

  const applicableAdvice: Advice[] = [];
  if (isPro && !stream.hostStatus.isInputPermitted) applicableAdvice.push('inputNotPermitted');
  if (isPortrait) applicableAdvice.push('rotate');
  if (!preferences.displayTipShown) applicableAdvice.push('tip');

  return {
    isNetworkWeak,
    advice: applicableAdvice.find((advice) => !dismissedAdvice.includes(advice)),
    dismissAdvice(advice) {
      setDismissedAdvice([...dismissedAdvice, advice]);
      if (advice === 'tip') void updatePreferences({ displayTipShown: true });
    },
  };
}
