import { useStore } from 'zustand';

import { useRuntime } from '@context/RuntimeContext';

/** Subscribes to `runtime.stores[storeName]`. `selector` must return a stable value for an unchanged state. */
export function useRuntimeStore(storeName, selector) {
  return useStore(useRuntime().stores[storeName], selector);
}
