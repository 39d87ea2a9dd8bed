import { useMemo } from 'react';

import { mergeInspectionRounds } from '@stores/mergeInspectionRounds';
import { belongsToAirport } from '@stores/queueStore';
import { selectView } from '@stores/viewStore';

import { useRuntimeStore } from './useRuntimeStore';
import { useStoredAirport } from './useStoredAirport';

/** @returns {import('@stores/mergeInspectionRounds').LocalRound[]} Newest first, queued rounds included. */
export function useInspectionRounds(airportId) {
  const airport = useStoredAirport(airportId);
  const cachedRounds = useRuntimeStore(
    'views',
    (state) => selectView(state, airportId)?.feeds.inspectionRounds.items,
  );
  const records = useRuntimeStore('queue', (state) => state.records);
  return useMemo(() => {
    const airportRecords = records.filter((record) => belongsToAirport(record, airport));
    return mergeInspectionRounds(cachedRounds ?? [], airportRecords);
  }, [cachedRounds, records, airport]);
}
