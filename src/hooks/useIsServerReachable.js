import { useRuntimeStore } from './useRuntimeStore';
import { useStoredAirport } from './useStoredAirport';

/** False when the airport's server failed to answer its latest request. */
export function useIsServerReachable(airportId) {
  const airport = useStoredAirport(airportId);
  return useRuntimeStore('sync', (state) => state.isReachableByServerUrl[airport?.systemUrl] !== false);
}
