import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@context/RuntimeContext';
import { mergeHistoryEntries } from '@stores/mergeHistoryEntries';
import { belongsToAirport } from '@stores/queueStore';

import { useLight } from './useLight';
import { useRuntimeStore } from './useRuntimeStore';

function useLocalRecords(airport) {
  return useRuntimeStore(
    'queue',
    useShallow(({ records, syncedRecords }) =>
      syncedRecords.concat(records).filter((record) => belongsToAirport(record, airport)),
    ),
  );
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
  const airport = useRuntimeStore('airports', (state) => state.airportsById[airportId]);
  const records = useLocalRecords(airport);
  const light = useLight(airportId, lightId);
  const isServerReachable = useRuntimeStore(
    'sync',
    (state) => state.isReachableByServerUrl[airport?.systemUrl],
  );

  useEffect(() => {
    reload();
  }, [reload, light?.updatedAt]);

  useEffect(() => {
    if (isServerReachable && store.getState().status === 'offline') reload();
  }, [isServerReachable, store, reload]);

  const entries = useMemo(() => mergeHistoryEntries({ items, records, light }), [items, records, light]);
  return { entries, status, error, hasMore, loadMore, reload };
}
