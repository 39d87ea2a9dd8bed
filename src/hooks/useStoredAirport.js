import { useRuntimeStore } from './useRuntimeStore';

/** @returns {import('@stores/airportStore').StoredAirport | undefined} */
export function useStoredAirport(airportId) {
  return useRuntimeStore('airports', (state) => state.airportsById[airportId]);
}
