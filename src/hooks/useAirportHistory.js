import { useMemo } from 'react';

import { useHistoryEntries } from './useHistoryEntries';
import { usePagedHistory } from './usePagedHistory';

/**
 * An airport's history, for supervisors. `from` and `to` are ISO timestamps; every filter is optional.
 * @returns {import('./useLightHistory').History & {totalCount: number | null}} `totalCount` counts the matching
 *   records on the server, and is null until it has answered.
 */
export function useAirportHistory(airportId, { from, to, category, circuitId, userId, search }) {
  const query = useMemo(
    () => ({ airportId, filters: { from, to, category, circuitId, userId, search } }),
    [airportId, from, to, category, circuitId, userId, search],
  );
  const { items, status, error, hasMore, totalCount, loadMore, reload } = usePagedHistory(query);
  const entries = useHistoryEntries(query, { items, includesCachedFeeds: status === 'offline' });
  return { entries, status, error, hasMore, totalCount, loadMore, reload };
}
