import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns the stores and commands that `createRuntime` built. */
export function useRuntime() {
  return useContext(RuntimeContext);
}
