import { useShallow } from 'zustand/react/shallow';

import { deriveSyncStatus } from '@stores/deriveSyncStatus';

import { useRuntimeStore } from './useRuntimeStore';
import { useVisibleAirports } from './useVisibleAirports';

/** @returns {import('@stores/deriveSyncStatus').SyncStatus} */
export function useSyncStatus() {
  const sessions = useRuntimeStore('session', (state) => state.sessions);
  const queue = useRuntimeStore('queue');
  const airports = useVisibleAirports();
  return useRuntimeStore(
    'sync',
    useShallow((state) => deriveSyncStatus({ ...state, ...queue, sessions, airports })),
  );
}
