import { createStore } from 'zustand/vanilla';

/**
 * @typedef {object} QueuedRecord
 * @property {string} id
 * @property {string} kind A key of RECORD_KINDS.
 * @property {number} sequence Increases in creation order, even if the clock is set back.
 * @property {string} airportId
 * @property {string} icao
 * @property {string} serverUrl
 * @property {string} userId
 * @property {string} userName
 * @property {string} userEmail
 * @property {string[]} orgIds The author's organisation on `serverUrl`, and on their primary server.
 * @property {string | null} lightId
 * @property {string | null} lightCode
 * @property {number} clockOffsetMs The clock correction that `body.createdAt` includes.
 * @property {object} body The request body.
 * @property {{progressId: string}} [step] The step of a run or round that this record is.
 * @property {'pending' | 'failed' | 'synced'} syncState
 * @property {{code: string, message: string} | null} error The server's rejection.
 * @property {boolean} isAcknowledged Whether the server has stored the record, so that only photos remain.
 * @property {string | null} [datasetId] The dataset that acknowledged the record.
 * @property {string} [receivedAt] When the server acknowledged the record.
 * @property {string | null} [subjectVersion] The state of the record's light and fault when it was refused.
 * @property {boolean} [isReplayed] Whether the record had synced before a server restore.
 * @property {string[]} uploadedPhotoKeys
 * @property {string[]} previousPhotoKeys The photos of versions before an edit. After a lost reply the server
 *   may hold such a version, which then needs them.
 */

/**
 * `records` mirrors the queue on disk, in creation order. `syncedRecords` holds the latest acknowledged
 * ones in memory, so that a history shows them until it has been fetched again. `uploadingRecords` are in a
 * request now, `heldIds` can still be undone, and `conflicts` are edits that came too late.
 */
export function createQueueStore() {
  return createStore(() => ({
    records: [],
    syncedRecords: [],
    uploadingRecords: [],
    heldIds: [],
    conflicts: [],
    unreadableCount: 0,
  }));
}

export function isPending(record) {
  return record.syncState === 'pending';
}

export function isAwaitingUpload(record) {
  return isPending(record) && !record.isAcknowledged;
}

/** The server may still have a replayed record, so it is final unless the server refuses it. */
export function isFinal(record) {
  return record.isAcknowledged || (Boolean(record.isReplayed) && isPending(record));
}

export function getPhotoKeys({ body }) {
  return body.photoKeys ?? [];
}

export function isOwnRecord(record, sessions) {
  return sessions.some((session) => isAuthoredBy(record, session));
}

export function isShareable({ orgIds }, sessions) {
  return sessions.some(({ user }) => user.isSupervisor && orgIds.includes(user.orgId));
}

/**
 * An account that a restore lost is created again with a new id. Its address alone does not identify the
 * author, because an address can be reassigned: the name and the organisation must match too.
 */
export function isAuthoredBy(record, { serverUrl, user }) {
  if (record.serverUrl !== serverUrl) return false;
  if (record.userId === user.id) return true;
  return (
    record.userEmail === user.email &&
    record.userName === user.displayName &&
    record.orgIds.includes(user.orgId)
  );
}

/** A server that was restored from another's backup has the same airport ids, so the id is not enough. */
export function belongsToAirport(record, airport) {
  return record.airportId === airport?.id && record.serverUrl === airport.systemUrl;
}
