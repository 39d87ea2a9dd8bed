import { createContext, useContext } from 'react';

export const ConfigContext = createContext(null);

/** Returns the `config` that the entry point passed to the app. */
export function useConfig() {
  return useContext(ConfigContext);
}
