import { isActionComplete } from '@domain/actions';

/**
 * @typedef {import('@services/api/types').HistoryItem &
 *   Pick<import('./queueStore').QueuedRecord, 'syncState' | 'error'>} HistoryEntry
 */

function convertToEntry({ id, kind, lightId, lightCode, userId, userName, body, syncState, error }, light) {
  const authorship = { userId, userName, occurredAt: body.createdAt };
  const record = {
    ...body,
    ...authorship,
    receivedAt: null,
    isFutureDated: false,
    complete: isActionComplete(body, light),
  };
  return { id, kind, lightId, lightCode, ...authorship, record, syncState, error };
}

/**
 * Merges a light's fetched history with its records on this device. The server's copy of a record wins.
 * @returns {HistoryEntry[]} Newest first.
 */
export function mergeHistoryEntries({ items, records, light }) {
  const fetchedIds = new Set(items.map(({ id }) => id));
  const localEntries = records
    .filter(({ id, lightId }) => lightId === light?.id && !fetchedIds.has(id))
    .map((record) => convertToEntry(record, light))
    .reverse();
  const fetchedEntries = items.map((item) => ({ ...item, syncState: 'synced', error: null }));
  return [...localEntries, ...fetchedEntries].sort(
    (first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
  );
}
