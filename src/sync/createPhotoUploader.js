import { uploadPhoto } from '@services/api/photos';
import { AppError } from '@services/AppError';
import { getPhotoKeys, isAuthoredBy, isPending } from '@stores/queueStore';

import { isRejectionStatus } from './retryPolicy';

/** Uploads the photos of acknowledged records, in a task of its own so that they delay no later record. */
export function createPhotoUploader({ repositories, sessions, connections, scheduler, queue, photos }) {
  /** @returns {Promise<AppError | null>} A permanent failure. A transient one is thrown. */
  async function sendPhoto(session, record, key) {
    const uploadBody = await repositories.photos.createUploadBody(key);
    if (uploadBody === null) return new AppError('photo_missing', `No file for photo key=${key}.`);
    try {
      await uploadPhoto(connections.createClient(session), { key, formData: uploadBody.formData });
    } catch (error) {
      if (isRejectionStatus(error.status)) return error;
      throw error;
    }
    await photos.cachePhoto(record.airportId, key);
    await queue.updateRecord(record.id, ({ uploadedPhotoKeys }) => ({
      uploadedPhotoKeys: [...uploadedPhotoKeys, key],
    }));
    return null;
  }

  /** A rejected photo fails the record, but only after its other photos have been sent. */
  async function sendRecordPhotos(session, record) {
    let rejection = null;
    for (const key of getPhotoKeys(record)) {
      if (!record.uploadedPhotoKeys.includes(key))
        rejection = (await sendPhoto(session, record, key)) ?? rejection;
    }
    if (rejection) await queue.markRecordFailed(record.id, rejection);
    else await queue.markRecordsSynced([record.id]);
  }

  async function uploadPendingPhotos(serverUrl) {
    const session = sessions.getSession(serverUrl);
    const isCandidate = (record) =>
      record.isAcknowledged && isPending(record) && isAuthoredBy(record, session);

    while (sessions.isActive(session)) {
      const [record] = await queue.claimRecords((records) => records.filter(isCandidate).slice(0, 1));
      if (!record) break;
      await sendRecordPhotos(session, record).finally(() => queue.releaseRecords([record]));
    }
  }

  /** The promise never rejects. */
  function uploadPhotos(serverUrl) {
    return scheduler.runTask(`uploadPhotos/${serverUrl}`, () => uploadPendingPhotos(serverUrl));
  }

  return { uploadPhotos };
}
