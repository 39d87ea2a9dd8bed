import { createContext, useContext } from 'react';

export const AirportContext = createContext(null);

/** Returns the id of the airport whose tabs enclose the caller. */
export function useAirportId() {
  return useContext(AirportContext);
}
