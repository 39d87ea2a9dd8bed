import { convertToStoredRecord } from './localHistoryItems';

/**
 * @typedef {import('@services/api/types').InspectionRound &
 *   Pick<import('./queueStore').QueuedRecord, 'syncState' | 'error'>} LocalRound
 */

/** @returns {LocalRound[]} The cached rounds and those among the airport's queued `records`, newest first. */
export function mergeInspectionRounds(cachedRounds, records) {
  const queuedRounds = records
    .filter(({ id, kind }) => kind === 'inspection_round' && !cachedRounds.some((round) => round.id === id))
    .map((record) => ({
      ...convertToStoredRecord(record),
      syncState: record.syncState,
      error: record.error,
    }));
  return cachedRounds
    .map((round) => ({ ...round, syncState: 'synced', error: null }))
    .concat(queuedRounds)
    .reverse()
    .sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));
}
