import { createStore } from 'zustand/vanilla';

/**
 * @typedef {object} QueuedRecord
 * @property {string} id
 * @property {string} kind A key of RECORD_KINDS.
 * @property {number} sequence Increases in creation order, even if the clock is set back.
 * @property {string} airportId
 * @property {string} serverUrl
 * @property {string} userId
 * @property {string} userName
 * @property {string | null} lightId
 * @property {string | null} lightCode
 * @property {number} clockOffsetMs The clock correction that `body.createdAt` includes.
 * @property {object} body The request body.
 * @property {'pending' | 'failed' | 'synced'} syncState
 * @property {{code: string, message: string} | null} error The server's rejection.
 */

/**
 * `records` mirrors the queue on disk, in creation order. `syncedRecords` holds the latest acknowledged
 * ones in memory, so that a history shows them until it has been fetched again.
 */
export function createQueueStore() {
  return createStore(() => ({ records: [], syncedRecords: [], unreadableCount: 0 }));
}

export function isPending(record) {
  return record.syncState === 'pending';
}

export function isAuthoredBy(record, session) {
  return record.serverUrl === session.serverUrl && record.userId === session.user.id;
}

/** A server that was restored from another's backup has the same airport ids, so the id is not enough. */
export function belongsToAirport(record, airport) {
  return record.airportId === airport?.id && record.serverUrl === airport.systemUrl;
}
