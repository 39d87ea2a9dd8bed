import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@context/RuntimeContext';
import { selectSession, selectSessionStatus } from '@stores/sessionStore';

import { useRuntimeStore } from './useRuntimeStore';

/**
 * @param {string} [serverUrl] Selects that server's session instead of the primary one.
 * @returns {{status: 'loading' | 'signedOut' | 'expired' | 'signedIn',
 *   user: import('@services/api/types').User | null, serverUrl: string}} An expired session keeps its user.
 */
export function useSession(serverUrl) {
  const { auth } = useRuntime();
  return useRuntimeStore(
    'session',
    useShallow((state) => ({
      status: selectSessionStatus(state, serverUrl),
      user: selectSession(state, serverUrl)?.user ?? null,
      serverUrl: serverUrl ?? auth.getDefaultServerUrl(),
    })),
  );
}
