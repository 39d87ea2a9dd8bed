import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@context/RuntimeContext';
import { mergeHistoryEntries } from '@stores/mergeHistoryEntries';

import { useLight } from './useLight';
import { useRuntimeStore } from './useRuntimeStore';

function useIsServerReachable(airportId) {
  const serverUrl = useRuntimeStore('airports', (state) => state.airportsById[airportId]?.systemUrl);
  return useRuntimeStore('sync', (state) => state.isReachableByServerUrl[serverUrl]);
}

/**
 * A light's history, newest first, with the records on this device included. It reloads when the light
 * changes on the server and when the connection returns. `entries` can be non-empty in every status.
 * @returns {{entries: import('@stores/mergeHistoryEntries').HistoryEntry[],
 *   status: 'loading' | 'ready' | 'offline' | 'error', error: Error | null, hasMore: boolean,
 *   loadMore: () => Promise<void>, reload: () => Promise<void>}}
 */
export function useLightHistory(airportId, lightId) {
  const { history } = useRuntime();
  const { store, reload, loadMore } = useMemo(
    () => history.createLightHistory({ airportId, lightId }),
    [history, airportId, lightId],
  );
  const { items, status, error, hasMore } = useStore(store);
  const { records, syncedRecords } = useRuntimeStore('queue');
  const light = useLight(airportId, lightId);
  const isServerReachable = useIsServerReachable(airportId);

  useEffect(() => {
    reload();
  }, [reload, light?.updatedAt]);

  useEffect(() => {
    if (isServerReachable && store.getState().status === 'offline') reload();
  }, [isServerReachable, store, reload]);

  const entries = useMemo(
    () => mergeHistoryEntries({ items, records: syncedRecords.concat(records), light }),
    [items, syncedRecords, records, light],
  );
  return { entries, status, error, hasMore, loadMore, reload };
}
