import { AppError } from '@services/AppError';

import { createMutex } from './createMutex';

const MAX_SYNCED_RECORD_COUNT = 500;

/**
 * Owns the queue store and its copy on disk. Operations run one at a time, and the store changes only after
 * the write has succeeded.
 */
export function createQueue({ stores, repositories }) {
  const runExclusive = createMutex();

  /** @returns {import('@stores/queueStore').QueuedRecord[]} In creation order. */
  function getRecords() {
    return stores.queue.getState().records;
  }

  /** Loads every readable record, and then throws if any other is in storage. */
  function loadRecords() {
    return runExclusive(async () => {
      const { entities, unreadableCount } = await repositories.queue.readEntities();
      const records = entities.sort((first, second) => first.sequence - second.sequence);
      stores.queue.setState({ records, unreadableCount });
      if (unreadableCount > 0) throw new AppError('record_unreadable', `unreadableCount=${unreadableCount}`);
    });
  }

  /** Appends a pending record. A repeated `id`, as from a second tap on Save, returns the first record. */
  function addRecord(fields) {
    return runExclusive(async () => {
      const { records, syncedRecords } = stores.queue.getState();
      const existingRecord = records.concat(syncedRecords).find(({ id }) => id === fields.id);
      if (existingRecord) return existingRecord;

      // The time term also orders this record after any that is unreadable at present.
      const sequence = Math.max((records.at(-1)?.sequence ?? 0) + 1, Date.parse(fields.body.createdAt));
      const record = { ...fields, sequence, syncState: 'pending', error: null };
      await repositories.queue.writeEntity(record);
      stores.queue.setState({ records: [...records, record] });
      return record;
    });
  }

  function markRecordFailed(record, { code, message }) {
    return runExclusive(async () => {
      const failedRecord = { ...record, syncState: 'failed', error: { code, message } };
      await repositories.queue.writeEntity(failedRecord);
      stores.queue.setState({
        records: getRecords().map((other) => (other.id === record.id ? failedRecord : other)),
      });
    });
  }

  function markRecordsSynced(acknowledgedRecords) {
    return runExclusive(async () => {
      const ids = new Set(acknowledgedRecords.map(({ id }) => id));
      await repositories.queue.removeEntities([...ids]);
      stores.queue.setState(({ records, syncedRecords }) => ({
        records: records.filter(({ id }) => !ids.has(id)),
        syncedRecords: syncedRecords
          .concat(acknowledgedRecords.map((record) => ({ ...record, syncState: 'synced' })))
          .slice(-MAX_SYNCED_RECORD_COUNT),
      }));
    });
  }

  return { getRecords, loadRecords, addRecord, markRecordFailed, markRecordsSynced };
}
