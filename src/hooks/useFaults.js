import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { addFaultSyncStates } from '@stores/addFaultSyncStates';
import { selectView } from '@stores/viewStore';

import { useRuntimeStore } from './useRuntimeStore';

/**
 * @param {(fault: import('@services/api/types').Fault) => boolean} [matchesFault]
 * @returns {import('@stores/addFaultSyncStates').LocalFault[]} With pending records applied; newest first.
 */
export function useFaults(airportId, matchesFault = () => true) {
  const faults = useRuntimeStore(
    'views',
    useShallow((state) => selectView(state, airportId)?.faults.filter(matchesFault) ?? []),
  );
  const records = useRuntimeStore('queue', (state) => state.records);
  const sessions = useRuntimeStore('session', (state) => state.sessions);
  return useMemo(
    () =>
      addFaultSyncStates(faults, { records, sessions }).sort(
        (first, second) => Date.parse(second.reportedAt) - Date.parse(first.reportedAt),
      ),
    [faults, records, sessions],
  );
}
