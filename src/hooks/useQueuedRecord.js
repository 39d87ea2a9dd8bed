import { useQueue } from './useQueue';

/** @returns {import('@stores/describeQueue').DescribedRecord | null} Null unless it is the user's own. */
export function useQueuedRecord(recordId) {
  return useQueue().records.find(({ id }) => id === recordId) ?? null;
}
