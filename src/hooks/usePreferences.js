import { useRuntimeStore } from './useRuntimeStore';

/** @returns {import('@stores/createStores').Preferences} */
export function usePreferences() {
  return useRuntimeStore('preferences');
}
