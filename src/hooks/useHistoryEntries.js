import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { mergeHistoryEntries } from '@stores/mergeHistoryEntries';
import { belongsToAirport } from '@stores/queueStore';
import { selectView } from '@stores/viewStore';

import { useQueue } from './useQueue';
import { useRuntimeStore } from './useRuntimeStore';
import { useStoredAirport } from './useStoredAirport';

/**
 * Merges the `items` fetched for `query` with the device's own records and faults.
 * @returns {import('@stores/mergeHistoryEntries').HistoryEntry[]}
 */
export function useHistoryEntries(query, { items, includesCachedFeeds }) {
  const airport = useStoredAirport(query.airportId);
  const view = useRuntimeStore('views', (state) => selectView(state, query.airportId));
  const records = useRuntimeStore(
    'queue',
    useShallow((state) =>
      state.syncedRecords.concat(state.records).filter((record) => belongsToAirport(record, airport)),
    ),
  );
  const { records: ownRecords } = useQueue();

  return useMemo(() => {
    const editableIds = new Set(ownRecords.filter(({ isEditable }) => isEditable).map(({ id }) => id));
    return mergeHistoryEntries({ query, items, records, view, editableIds, includesCachedFeeds });
  }, [query, items, records, view, ownRecords, includesCachedFeeds]);
}
