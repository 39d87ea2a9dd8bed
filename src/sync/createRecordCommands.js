import { AppError } from '@services/AppError';
import { getPhotoKeys, isOwnRecord, isPending } from '@stores/queueStore';
import { selectLight, selectView } from '@stores/viewStore';

export function createRecordCommands({
  stores,
  sessions,
  clock,
  airportRegistry,
  queue,
  uploader,
  photoUploader,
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
   * @param {{kind: string, airportId: string, body: {id: string}}} draft `body` is the request body without
   *   `createdAt`.
   * @returns {Promise<import('@stores/queueStore').QueuedRecord>}
   */
  async function saveRecord({ kind, airportId, body }) {
    const airport = airportRegistry.requireAirport(airportId);
    const { serverUrl, user } = sessions.getSession(airport.systemUrl);
    const { id, lightId = null } = body;

    const record = await queue.addRecord({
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
      body: { ...body, createdAt: getCreationTimestamp(lightId) },
    });
    uploader.uploadRecords(serverUrl);
    return record;
  }

  function assertOwnRecord(record) {
    if (!isOwnRecord(record, sessions.getSessions())) {
      throw new AppError('record_not_own', `Record ${record.id} belongs to userId=${record.userId}.`);
    }
  }

  function assertEditable({ id, isAcknowledged }) {
    if (isAcknowledged) throw new AppError('record_already_synced', `Record ${id} is acknowledged.`);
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
        previousPhotoKeys: [...new Set([...record.previousPhotoKeys, ...getPhotoKeys(record)])],
      };
    });
  }

  /** A light that a restore lost comes back from the register with the same code and a new id. */
  function getRelinkChanges({ error, serverUrl, icao, lightCode, body }) {
    if (error?.code !== 'light_not_found') return {};
    const airport = airportRegistry.findVisibleAirport({ systemUrl: serverUrl, icao });
    const light = selectView(stores.views.getState(), airport?.id)?.lights.find(
      ({ code }) => code === lightCode,
    );
    return light ? { airportId: airport.id, lightId: light.id, body: { ...body, lightId: light.id } } : {};
  }

  /** Deletes a failed record. A pending one may already be on the server, so it cannot be withdrawn. */
  async function discardRecord(id) {
    await queue.removeRecord(id, (record) => {
      assertOwnRecord(record);
      if (isPending(record)) throw new AppError('record_uploading', `Record ${id} has not failed.`);
    });
    // The records that waited for this one now get their own verdict.
    sessions.getActiveSessions().forEach(({ serverUrl }) => uploader.uploadRecords(serverUrl));
  }

  return {
    saveRecord,
    updateRecord,
    retryRecord: (id) => resubmitRecord(id, getRelinkChanges),
    discardRecord,
    dismissConflict: queue.removeConflict,
  };
}
