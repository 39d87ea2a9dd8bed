import { createStore } from 'zustand/vanilla';

/**
 * An airport on this device. `orgId` is the organisation of the user who added it.
 * @typedef {import('@services/api/types').Airport &
 *   {systemUrl: string, orgId: string, addedAt: string, lastSyncAt: string | null}} StoredAirport
 */

export function createAirportStore() {
  return createStore(() => ({ airportsById: {} }));
}

/** On a shared device, an airport is visible only to members of the organisation that owns it. */
export function isAirportVisible(airport, sessions) {
  return sessions.some(
    ({ serverUrl, user }) => serverUrl === airport.systemUrl && user.orgId === airport.orgId,
  );
}

/** @returns {StoredAirport[]} */
export function selectVisibleAirports({ airportsById }, sessions) {
  return Object.values(airportsById).filter((airport) => isAirportVisible(airport, sessions));
}
