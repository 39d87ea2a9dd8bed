import { useSession } from './useSession';
import { useStoredAirport } from './useStoredAirport';

/** Returns the user who is signed in to the airport's own server. Their role can differ between servers. */
export function useAirportUser(airportId) {
  return useSession(useStoredAirport(airportId)?.systemUrl).user;
}
