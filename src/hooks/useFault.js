import { useFaults } from './useFaults';

/** @returns {import('@stores/addFaultSyncStates').LocalFault | null} Null once its report is rejected. */
export function useFault(airportId, faultId) {
  return useFaults(airportId, ({ id }) => id === faultId)[0] ?? null;
}
