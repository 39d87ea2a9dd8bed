import { useAirports } from './useAirports';

/** @returns {import('@stores/summarizeAirport').AirportSummary | null} Null once the airport is removed. */
export function useAirport(airportId) {
  return useAirports().find(({ id }) => id === airportId) ?? null;
}
