import { uploadPhoto } from '@services/api/photos';
import { AppError, isUnreachableError } from '@services/AppError';
import { getPhotoKeys, isAuthoredBy, isPending } from '@stores/queueStore';

import { isRejectionStatus } from './retryPolicy';

function isPermanentFailure({ code, status }) {
  return code === 'photo_missing' || isRejectionStatus(status);
}

function affectsEveryPhoto(error) {
  return isUnreachableError(error) || [401, 429].includes(error.status) || error.retryAfterMs > 0;
}

/** Uploads the photos of acknowledged records, in a task of its own so that they delay no later record. */
export function createPhotoUploader({
  repositories,
  sessions,
  connections,
  scheduler,
  queue,
  photos,
  archive,
  uploadRecords,
}) {
  const resentIds = new Set();

  /** A restore has lost the acknowledged record. Once only, so that a faulty server cannot cause a loop. */
  async function resendRecord({ id, serverUrl }) {
    await queue.updateRecord(id, () => ({ isAcknowledged: false, uploadedPhotoKeys: [] }));
    resentIds.add(id);
    uploadRecords(serverUrl);
  }

  async function sendPhoto(session, record, key) {
    const uploadBody = await repositories.photos.createUploadBody(key);
    // The photo was uploaded once, and the device keeps only the most recent of those.
    if (uploadBody === null && record.isReplayed) return;
    if (uploadBody === null) throw new AppError('photo_missing', `No file for photo key=${key}.`);
    await uploadPhoto(connections.createClient(session), { key, formData: uploadBody.formData });
    await photos.cachePhoto(record.airportId, key);
    await queue.updateRecord(record.id, ({ uploadedPhotoKeys }) => ({
      uploadedPhotoKeys: [...uploadedPhotoKeys, key],
    }));
  }

  /**
   * Tries every outstanding photo. A permanent failure fails the record once nothing else can be sent.
   * @returns {Promise<AppError | null>} A transient failure, which leaves the record pending.
   */
  async function sendRecordPhotos(session, record) {
    const errors = [];
    for (const key of getPhotoKeys(record)) {
      if (record.uploadedPhotoKeys.includes(key)) continue;
      try {
        await sendPhoto(session, record, key);
      } catch (error) {
        if (affectsEveryPhoto(error)) throw error;
        errors.push(error);
      }
    }

    const transientError = errors.find((error) => !isPermanentFailure(error));
    if (transientError) return transientError;
    const isRecordLost = errors.some(({ code }) => code === 'photo_not_found');
    if (isRecordLost && !resentIds.has(record.id)) await resendRecord(record);
    else if (errors.length > 0) await queue.markRecordFailed(record.id, errors[0]);
    else await archive.archiveRecords([record.id], record.datasetId);
    return null;
  }

  async function uploadPendingPhotos(serverUrl) {
    const session = sessions.getSession(serverUrl);
    const deferredIds = new Set();
    const isCandidate = (record) =>
      record.isAcknowledged &&
      isPending(record) &&
      isAuthoredBy(record, session) &&
      !deferredIds.has(record.id);
    let transientError = null;

    while (sessions.isActive(session)) {
      const [record] = await queue.claimRecords((records) => records.filter(isCandidate).slice(0, 1));
      if (!record) break;
      const error = await sendRecordPhotos(session, record).finally(() => queue.releaseRecords([record]));
      if (error) deferredIds.add(record.id);
      transientError ??= error;
    }
    if (transientError) throw transientError;
  }

  /** The promise never rejects. */
  function uploadPhotos(serverUrl) {
    return scheduler.runTask(`uploadPhotos/${serverUrl}`, () => uploadPendingPhotos(serverUrl));
  }

  return { uploadPhotos };
}
