import { AppError } from '@services/AppError';
import { getPhotoKeys, isFinal, isOwnRecord, isPending } from '@stores/queueStore';
import { selectLight, selectView } from '@stores/viewStore';

export function createRecordCommands({
  stores,
  sessions,
  clock,
  airportRegistry,
  queue,
  uploader,
  photoUploader,
  progress,
  undoHolds,
}) {
  /** If the clock was set back since the light's previous record, that record would outrank the new one. */
  function getCreationTimestamp(lightId) {
    const timestamp = clock.getTimestamp();
    const previousRecord = queue
      .getRecords()
      .findLast((record) => record.lightId === lightId && isPending(record));
    const previousTimestamp = previousRecord?.body.createdAt ?? timestamp;
    return previousTimestamp > timestamp ? previousTimestamp : timestamp;
  }

  /**
   * Stamps a record with its author and the corrected time, and queues it. Resolves once it is on disk.
   * @param {object} options
   * @param {{id: string}} options.body The request body without `createdAt`.
   * @param {number} [options.holdMs] How long the record is held from upload, so that it can be undone.
   * @param {{progressId: string}} [options.step] A step to add to that progress, atomically with the record.
   * @returns {Promise<import('@stores/queueStore').QueuedRecord>}
   */
  async function saveRecord({ kind, airportId, body, holdMs, step }) {
    const airport = airportRegistry.requireAirport(airportId);
    const { serverUrl, user } = sessions.getSession(airport.systemUrl);
    const { id, lightId = null } = body;

    const fields = {
      id,
      kind,
      airportId,
      icao: airport.icao,
      serverUrl,
      userId: user.id,
      userName: user.displayName,
      userEmail: user.email,
      orgIds: [user.orgId, sessions.getSession().user.orgId],
      lightId,
      lightCode: selectLight(stores.views.getState(), airportId, lightId)?.code ?? null,
      clockOffsetMs: clock.getOffsetMs(),
      body: { ...body, createdAt: lightId ? getCreationTimestamp(lightId) : clock.getTimestamp() },
      step,
    };
    const record = await queue.addRecord(fields, (addedRecord) => {
      if (holdMs) undoHolds.startHold(addedRecord, holdMs);
      progress.publishRecordStep(addedRecord);
    });
    await progress.saveRecordSteps();
    uploader.uploadRecords(serverUrl);
    return record;
  }

  function assertOwnRecord(record) {
    if (!isOwnRecord(record, sessions.getSessions())) {
      throw new AppError('record_not_own', `Record ${record.id} belongs to userId=${record.userId}.`);
    }
  }

  function assertEditable(editedRecord) {
    const { id } = editedRecord;
    if (isFinal(editedRecord)) throw new AppError('record_already_synced', `Record ${id} is acknowledged.`);
    if (stores.queue.getState().uploadingRecords.some((record) => record.id === id)) {
      throw new AppError('record_uploading', `Record ${id} is in a request.`);
    }
  }

  async function resubmitRecord(id, getChanges) {
    const record = await queue.updateRecord(id, (currentRecord) => {
      assertOwnRecord(currentRecord);
      return { ...getChanges(currentRecord), syncState: 'pending', error: null };
    });
    if (record.isAcknowledged) photoUploader.uploadPhotos(record.serverUrl);
    else uploader.uploadRecords(record.serverUrl);
    return record;
  }

  /** Replaces the body of a record that the server has not acknowledged. Its time and order are kept. */
  function updateRecord({ id, body }) {
    return resubmitRecord(id, (record) => {
      assertEditable(record);
      return {
        body: { ...body, id, createdAt: record.body.createdAt },
        isReplayed: false,
        previousPhotoKeys: [...new Set([...record.previousPhotoKeys, ...getPhotoKeys(record)])],
      };
    });
  }

  /** An airport or light that a restore lost is created again with the same code and a new id. */
  function getRelinkChanges({ error, serverUrl, icao, lightCode, body }) {
    const airportId = airportRegistry.findVisibleAirport({ systemUrl: serverUrl, icao })?.id;
    if (airportId && error?.code === 'airport_not_found') return { airportId, body: { ...body, airportId } };
    if (error?.code !== 'light_not_found') return {};
    const light = selectView(stores.views.getState(), airportId)?.lights.find(
      ({ code }) => code === lightCode,
    );
    return light ? { airportId, lightId: light.id, body: { ...body, lightId: light.id } } : {};
  }

  /** The step leaves the disk first: after a crash in between, the record restores it. */
  async function deleteRecord(id, assertDeletable) {
    const losesStep = (record) => record.step && !record.isAcknowledged;
    await queue.removeRecord(id, {
      async beforeRemoval(record) {
        assertOwnRecord(record);
        assertDeletable(record);
        if (losesStep(record)) await progress.removeStoredStep(id);
      },
      onRemoved(record) {
        undoHolds.endHold(id);
        if (losesStep(record)) progress.unpublishStep(record.step.progressId, id);
        // Other records may have waited for this one.
        uploader.uploadRecords(record.serverUrl);
      },
    });
  }

  /** Deletes a failed record. A pending one may already be on the server, so it cannot be withdrawn. */
  function discardRecord(id) {
    return deleteRecord(id, (record) => {
      if (isPending(record)) throw new AppError('record_uploading', `Record ${id} has not failed.`);
    });
  }

  function assertHeld({ id }) {
    if (!undoHolds.isHeld(id)) throw new AppError('undo_expired', `Record ${id} is no longer held.`);
  }

  /** Deletes a record during its hold, when no request can have carried it. */
  async function undoRecord(id) {
    assertHeld({ id });
    await deleteRecord(id, assertHeld);
  }

  return {
    saveRecord,
    updateRecord,
    retryRecord: (id) => resubmitRecord(id, getRelinkChanges),
    discardRecord,
    undoRecord,
    dismissConflict: queue.removeConflict,
  };
}
