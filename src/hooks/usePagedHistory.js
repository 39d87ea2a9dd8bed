import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@context/RuntimeContext';

import { useIsServerReachable } from './useIsServerReachable';

/**
 * Fetches a history, and again when `revision` changes or the connection returns.
 * @param {import('@repositories/createHistoryRepository').HistoryQuery} query Must be memoised.
 */
export function usePagedHistory(query, revision) {
  const { history } = useRuntime();
  const { store, reload, loadMore } = useMemo(() => history.createHistory(query), [history, query]);
  const isServerReachable = useIsServerReachable(query.airportId);

  useEffect(() => {
    reload();
  }, [reload, revision]);

  useEffect(() => {
    if (isServerReachable && store.getState().status === 'offline') reload();
  }, [isServerReachable, store, reload]);

  return { ...useStore(store), reload, loadMore };
}
