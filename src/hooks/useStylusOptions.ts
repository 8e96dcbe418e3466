import { useStore } from 'zustand';

import { useStores } from '@/providers/StoresProvider';
import type { PreferencesState } from '@/stores/types';

interface StylusOptionsModel extends PreferencesState {
  isPro: boolean;
}

export function useStylusOptions(): StylusOptionsModel {
  const stores = useStores();
  const isPro = useStore(stores.entitlement, (state) => state.isPro);
  return { ...useStore(stores.preferences), isPro };
}
