import { useMemo } from 'react';

import { useHistoryEntries } from './useHistoryEntries';
import { useLight } from './useLight';
import { usePagedHistory } from './usePagedHistory';

/**
 * @typedef {object} History
 * @property {import('@stores/mergeHistoryEntries').HistoryEntry[]} entries Newest first, with the records on
 *   this device included. There can be entries in every status.
 * @property {'loading' | 'ready' | 'offline' | 'error'} status
 * @property {Error | null} error
 * @property {boolean} hasMore
 * @property {() => Promise<void>} loadMore
 * @property {() => Promise<void>} reload
 */

/** @returns {History} Reloads when the light changes on the server. */
export function useLightHistory(airportId, lightId) {
  const query = useMemo(() => ({ airportId, lightId }), [airportId, lightId]);
  const light = useLight(airportId, lightId);
  const { items, isFetched, status, error, hasMore, loadMore, reload } = usePagedHistory(
    query,
    light?.updatedAt,
  );
  const entries = useHistoryEntries(query, { items, includesCachedFeeds: !isFetched || error !== null });
  return { entries, status, error, hasMore, loadMore, reload };
}
