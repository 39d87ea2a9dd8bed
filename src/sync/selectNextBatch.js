import { findPrerequisites } from '@stores/recordDependencies';

import { RECORD_KINDS } from './recordKinds';

const BATCH_KEY_FIELDS = ['kind', 'airportId', 'clockOffsetMs'];

/**
 * Returns the first run of consecutive `candidates` that one request can carry and that wait for none of
 * `allRecords`. Empty when every candidate waits.
 */
export function selectNextBatch(candidates, allRecords) {
  const isReady = (record) => findPrerequisites(record, allRecords).length === 0;
  const startIndex = candidates.findIndex(isReady);
  if (startIndex === -1) return [];

  const firstRecord = candidates[startIndex];
  const batch = candidates.slice(startIndex, startIndex + RECORD_KINDS[firstRecord.kind].maxBatchSize);
  const endIndex = batch.findIndex(
    (record) => !isReady(record) || BATCH_KEY_FIELDS.some((field) => record[field] !== firstRecord[field]),
  );
  return endIndex === -1 ? batch : batch.slice(0, endIndex);
}
