import { useRuntimeStore } from './useRuntimeStore';

/** @returns {object | null} The airport's plan as a GeoJSON FeatureCollection, or null without one. */
export function usePlan(airportId) {
  return useRuntimeStore('cache', (state) => state.plansByAirportId[airportId]?.geoJson ?? null);
}
