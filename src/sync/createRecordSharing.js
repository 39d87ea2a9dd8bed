import { AppError } from '@services/AppError';
import { getPhotoKeys, isShareable } from '@stores/queueStore';

/** Lets a supervisor take an absent colleague's records off the device, since only their author can upload them. */
export function createRecordSharing({ adapters, repositories, sessions, clock, queue }) {
  async function exportRecord(record) {
    const { kind, serverUrl, airportId, icao, lightCode, userId, userName, isAcknowledged, error, body } =
      record;
    const photos = [];
    for (const key of getPhotoKeys(record))
      photos.push({ key, jpegBase64: await repositories.photos.readBase64(key) });
    return {
      kind,
      serverUrl,
      airportId,
      icao,
      lightCode,
      userId,
      userName,
      isAcknowledged,
      error,
      body,
      photos,
    };
  }

  /** Opens the share sheet with a JSON file of the user's queued records. They stay in the queue. */
  async function shareRecords({ userId }) {
    const records = [];
    for (const record of queue.getRecords()) {
      if (record.userId === userId && isShareable(record, sessions.getSessions()))
        records.push(await exportRecord(record));
    }
    if (records.length === 0)
      throw new AppError('sharing_refused', `No shareable record of userId=${userId}.`);

    const exportedAt = clock.getTimestamp();
    await adapters.shareFile({
      fileName: `flarepath-unsent-records-${exportedAt.slice(0, 10)}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(
        { exportedAt, exportedBy: sessions.getSession().user.displayName, records },
        null,
        2,
      ),
    });
  }

  return { shareRecords };
}
