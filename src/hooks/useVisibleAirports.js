import { useShallow } from 'zustand/react/shallow';

import { selectVisibleAirports } from '@stores/airportStore';

import { useRuntimeStore } from './useRuntimeStore';

/** @returns {import('@stores/airportStore').StoredAirport[]} The airports of the user's organisations. */
export function useVisibleAirports() {
  const sessions = useRuntimeStore('session', (state) => state.sessions);
  return useRuntimeStore(
    'airports',
    useShallow((state) => selectVisibleAirports(state, sessions)),
  );
}
