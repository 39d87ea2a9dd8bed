import { getPhotoKeys, isFinal, isOwnRecord, isShareable } from './queueStore';
import { findBlocker } from './recordDependencies';

/**
 * @typedef {import('./queueStore').QueuedRecord & {isUploading: boolean, isEditable: boolean,
 *   blocker: import('./recordDependencies').Blocker | null, photoCount: number,
 *   uploadedPhotoCount: number}} DescribedRecord
 */

/**
 * @typedef {object} QueueDescription
 * @property {DescribedRecord[]} records The signed-in user's records, in creation order.
 * @property {import('./queueStore').QueuedRecord[]} conflicts Their edits that came too late.
 * @property {{userId: string, userName: string, count: number, isShareable: boolean}[]} otherUsers
 * @property {string[]} signInServerUrls Servers that have records waiting, and no active session.
 * @property {number} corruptCount
 */

/** @returns {DescribedRecord[]} */
function describeOwnRecords({ records, uploadingRecords }, sessions) {
  const uploadingIds = new Set(uploadingRecords.map(({ id }) => id));
  return records
    .filter((record) => isOwnRecord(record, sessions))
    .map((record) => ({
      ...record,
      isUploading: uploadingIds.has(record.id),
      isEditable: !isFinal(record) && !uploadingIds.has(record.id),
      blocker: findBlocker(record, records),
      photoCount: getPhotoKeys(record).length,
      uploadedPhotoCount: record.uploadedPhotoKeys.length,
    }));
}

function countByAuthor(records, sessions) {
  const authorsById = new Map();
  for (const record of records) {
    const { userId, userName } = record;
    const count = (authorsById.get(userId)?.count ?? 0) + 1;
    authorsById.set(userId, { userId, userName, count, isShareable: isShareable(record, sessions) });
  }
  return [...authorsById.values()];
}

/** @returns {QueueDescription} Leaves out the records of other organisations. */
export function describeQueue(queueState, sessions) {
  const visibleRecords = queueState.records.filter(({ orgIds }) =>
    sessions.some(({ user }) => orgIds.includes(user.orgId)),
  );
  const otherRecords = visibleRecords.filter((record) => !isOwnRecord(record, sessions));
  const serverUrls = [...new Set(visibleRecords.map(({ serverUrl }) => serverUrl))];
  return {
    records: describeOwnRecords(queueState, sessions),
    conflicts: queueState.conflicts.filter((conflict) => isOwnRecord(conflict, sessions)),
    otherUsers: countByAuthor(otherRecords, sessions),
    signInServerUrls: serverUrls.filter(
      (url) => !sessions.some(({ serverUrl, token }) => serverUrl === url && token),
    ),
    corruptCount: queueState.unreadableCount,
  };
}
