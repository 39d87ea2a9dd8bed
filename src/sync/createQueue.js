import { AppError } from '@services/AppError';

import { createMutex } from './createMutex';

const MAX_SYNCED_RECORD_COUNT = 500;
const INITIAL_UPLOAD_STATE = {
  syncState: 'pending',
  error: null,
  isAcknowledged: false,
  uploadedPhotoKeys: [],
  previousPhotoKeys: [],
};

function excludeId(records, excludedId) {
  return records.filter(({ id }) => id !== excludedId);
}

function sortBySequence(records) {
  return records.sort((first, second) => first.sequence - second.sequence);
}

/**
 * Owns the queue store and its copy on disk. Operations run one at a time, and the store changes only after
 * the write has succeeded.
 */
export function createQueue({ stores, repositories }) {
  const { getState, setState } = stores.queue;
  const runExclusive = createMutex();

  /** @returns {import('@stores/queueStore').QueuedRecord[]} In creation order. */
  function getRecords() {
    return getState().records;
  }

  function requireRecord(recordId) {
    const record = getRecords().find(({ id }) => id === recordId);
    if (!record) throw new AppError('record_already_synced', `Record ${recordId} has left the queue.`);
    return record;
  }

  /** Loads every readable record, and then throws if any other is in storage. */
  function loadRecords() {
    return runExclusive(async () => {
      const { entities: records, unreadableCount } = await repositories.queue.readEntities();
      const { entities: conflicts } = await repositories.conflicts.readEntities();
      setState({ records: sortBySequence(records), conflicts: sortBySequence(conflicts), unreadableCount });
      if (unreadableCount > 0) throw new AppError('record_unreadable', `unreadableCount=${unreadableCount}`);
    });
  }

  /**
   * Appends a pending record, and calls `onAdded(record)` before anything else can run. A repeated `id`, as
   * from a second tap on Save, returns the first record.
   */
  function addRecord(fields, onAdded) {
    return runExclusive(async () => {
      const { records, syncedRecords } = getState();
      const existingRecord = records.concat(syncedRecords).find(({ id }) => id === fields.id);
      if (existingRecord) return existingRecord;

      // The time term also orders this record after any that is unreadable at present.
      const sequence = Math.max((records.at(-1)?.sequence ?? 0) + 1, Date.parse(fields.body.createdAt));
      const record = { ...fields, ...INITIAL_UPLOAD_STATE, sequence };
      await repositories.queue.writeEntity(record);
      setState({ records: [...records, record] });
      onAdded(record);
      return record;
    });
  }

  /** Returns synced records to the queue, at their original positions. */
  function requeueRecords(archivedRecords) {
    return runExclusive(async () => {
      const recordsById = new Map(getRecords().map((record) => [record.id, record]));
      for (const { step, ...fields } of archivedRecords) {
        // A crash can leave a record in both places.
        if (recordsById.has(fields.id) && !recordsById.get(fields.id).isAcknowledged) continue;
        recordsById.set(fields.id, { ...fields, ...INITIAL_UPLOAD_STATE, isReplayed: true });
        await repositories.queue.writeEntity(recordsById.get(fields.id));
      }
      setState({ records: sortBySequence([...recordsById.values()]) });
    });
  }

  async function replaceRecord(record) {
    await repositories.queue.writeEntity(record);
    setState({ records: getRecords().map((other) => (other.id === record.id ? record : other)) });
    return record;
  }

  /** Applies `getChanges(record)` to the record's current version. `getChanges` throws to refuse. */
  function updateRecord(id, getChanges) {
    return runExclusive(() => {
      const record = requireRecord(id);
      return replaceRecord({ ...record, ...getChanges(record) });
    });
  }

  /** Deletes a record, unless `beforeRemoval(record)` rejects, and then calls `onRemoved(record)` at once. */
  function removeRecord(id, { beforeRemoval, onRemoved }) {
    return runExclusive(async () => {
      const record = requireRecord(id);
      await beforeRemoval(record);
      if (!record.isAcknowledged) await removeFromRounds(id);
      await repositories.queue.removeEntities([id]);
      setState({ records: excludeId(getRecords(), id) });
      onRemoved(record);
    });
  }

  /** A round waits for its faults, so no request has carried the body that this changes. */
  async function removeFromRounds(faultId) {
    for (const record of getRecords().filter(({ body }) => body.faultIds?.includes(faultId))) {
      const faultIds = record.body.faultIds.filter((id) => id !== faultId);
      await replaceRecord({ ...record, body: { ...record.body, faultIds } });
    }
  }

  /** Marks `selectRecords(records)` as uploading, so that no edit can overlap their request. */
  function claimRecords(selectRecords) {
    return runExclusive(() => {
      const records = selectRecords(getRecords());
      if (records.length > 0) setState({ uploadingRecords: getState().uploadingRecords.concat(records) });
      return records;
    });
  }

  /** @param records The very objects that `claimRecords` returned. */
  function releaseRecords(records) {
    const releasedRecords = new Set(records);
    setState({
      uploadingRecords: getState().uploadingRecords.filter((record) => !releasedRecords.has(record)),
    });
  }

  function markRecordFailed(id, { code, message }, subjectVersion) {
    return updateRecord(id, () => ({ syncState: 'failed', error: { code, message }, subjectVersion }));
  }

  function markRecordsSynced(ids) {
    return runExclusive(async () => {
      await repositories.queue.removeEntities(ids);
      const idSet = new Set(ids);
      const { records, syncedRecords } = getState();
      const newRecords = records
        .filter(({ id }) => idSet.has(id))
        .map((record) => ({ ...record, syncState: 'synced' }));
      setState({
        records: records.filter(({ id }) => !idSet.has(id)),
        syncedRecords: syncedRecords.concat(newRecords).slice(-MAX_SYNCED_RECORD_COUNT),
      });
    });
  }

  /** Keeps an edit that reached the server after an earlier version, until its author dismisses it. */
  function addConflict(record, { code, message }) {
    return runExclusive(async () => {
      const conflict = { ...record, error: { code, message } };
      await repositories.conflicts.writeEntity(conflict);
      setState({ conflicts: [...excludeId(getState().conflicts, record.id), conflict] });
    });
  }

  function removeConflict(id) {
    return runExclusive(async () => {
      await repositories.conflicts.removeEntities([id]);
      setState({ conflicts: excludeId(getState().conflicts, id) });
    });
  }

  return {
    getRecords,
    loadRecords,
    addRecord,
    requeueRecords,
    updateRecord,
    removeRecord,
    claimRecords,
    releaseRecords,
    markRecordFailed,
    markRecordsSynced,
    clearSyncedRecords: () => setState({ syncedRecords: [] }),
    addConflict,
    removeConflict,
  };
}
