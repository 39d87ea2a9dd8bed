import { isOwnRecord, isPending } from './queueStore';

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isOffline Whether a server in use failed to answer its latest request.
 * @property {boolean} isSyncing
 * @property {number} pendingCount The signed-in user's records that wait for upload.
 * @property {number} failedCount The signed-in user's records that the server rejected, plus unreadable ones.
 * @property {Error | null} lastError The failure of a task that has not succeeded since.
 * @property {string | null} lastSyncAt
 * @property {string | null} nextRetryAt
 */

function sortTimestamps(timestamps) {
  return timestamps.filter((timestamp) => timestamp !== null).sort();
}

/** @returns {SyncStatus} */
export function deriveSyncStatus({
  sessions,
  airports,
  records,
  unreadableCount,
  tasksByKey,
  isReachableByServerUrl,
}) {
  const ownRecords = records.filter((record) => isOwnRecord(record, sessions));
  const pendingRecords = ownRecords.filter(isPending);
  const serverUrlsInUse = [
    sessions[0]?.serverUrl,
    ...airports.map(({ systemUrl }) => systemUrl),
    ...pendingRecords.map(({ serverUrl }) => serverUrl),
  ];
  const tasks = Object.values(tasksByKey);

  return {
    isOffline: serverUrlsInUse.some((serverUrl) => isReachableByServerUrl[serverUrl] === false),
    isSyncing: tasks.some(({ isRunning }) => isRunning),
    pendingCount: pendingRecords.length,
    failedCount: ownRecords.length - pendingRecords.length + unreadableCount,
    lastError: tasks.find(({ error }) => error !== null)?.error ?? null,
    lastSyncAt: sortTimestamps(airports.map(({ lastSyncAt }) => lastSyncAt)).at(-1) ?? null,
    nextRetryAt: sortTimestamps(tasks.map(({ nextRetryAt }) => nextRetryAt))[0] ?? null,
  };
}
