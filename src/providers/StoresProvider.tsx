import { createContext, use } from 'react';

import type { Stores } from '@/stores/types';

const StoresContext = createContext<Stores | null>(null);

export const StoresProvider = StoresContext.Provider;

/** Returns the stores. Subscribe to one with zustand's `useStore(stores.name, selector)`. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside StoresProvider');
  return stores;
}
