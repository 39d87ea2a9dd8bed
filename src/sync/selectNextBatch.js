import { findPrerequisites } from '@stores/recordDependencies';

import { RECORD_KINDS } from './recordKinds';

const BATCH_KEY_FIELDS = ['kind', 'airportId', 'clockOffsetMs'];

/**
 * Returns the first run of consecutive `candidates` that one request can carry and that wait for none of
 * the queue's `records`. Empty when every candidate waits. No record overtakes one that is held for undo.
 */
export function selectNextBatch(candidates, { records, heldIds }) {
  const isHeld = ({ id }) => heldIds.includes(id);
  const isReady = (record) => findPrerequisites(record, records).length === 0;
  const startIndex = candidates.findIndex(isReady);
  if (startIndex === -1 || isHeld(candidates[startIndex])) return [];

  const firstRecord = candidates[startIndex];
  const batch = candidates.slice(startIndex, startIndex + RECORD_KINDS[firstRecord.kind].maxBatchSize);
  const endIndex = batch.findIndex(
    (record) =>
      isHeld(record) ||
      !isReady(record) ||
      BATCH_KEY_FIELDS.some((field) => record[field] !== firstRecord[field]),
  );
  return endIndex === -1 ? batch : batch.slice(0, endIndex);
}
