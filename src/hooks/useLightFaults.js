import { useFaults } from './useFaults';

/** @returns {import('@stores/addFaultSyncStates').LocalFault[]} In every status; newest first. */
export function useLightFaults(airportId, lightId) {
  return useFaults(airportId, (fault) => fault.lightId === lightId);
}
