import { useAirport } from './useAirport';
import { useSession } from './useSession';

/** Returns the user who is signed in to the airport's own server. Their role can differ between servers. */
export function useAirportUser(airportId) {
  return useSession(useAirport(airportId)?.systemUrl).user;
}
