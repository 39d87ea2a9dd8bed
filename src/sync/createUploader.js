import { AppError } from '@services/AppError';
import { belongsToAirport, getPhotoKeys, isAuthoredBy, isAwaitingUpload } from '@stores/queueStore';

import { getSubjectVersion } from './outdatedRefusals';
import { RECORD_KINDS } from './recordKinds';
import { isRejectionStatus } from './retryPolicy';
import { selectNextBatch } from './selectNextBatch';

/** Returns what the server stored. After `record_conflict` that is an earlier version of the record. */
function getReply(result) {
  return result.record ?? result.error.record ?? null;
}

function getStoredBody(body, reply) {
  return Object.fromEntries(
    Object.keys(body).map((field) => [field, field in reply ? reply[field] : body[field]]),
  );
}

function throwTransientFailure(results) {
  const failure = results.find(({ record, status }) => !record && !isRejectionStatus(status));
  if (failure) throw new AppError(failure.error.code, failure.error.message, { status: failure.status });
}

/** Uploads the queue in creation order, as one scheduled task for each server. Photos follow separately. */
export function createUploader({
  stores,
  deviceClock,
  sessions,
  connections,
  scheduler,
  airportRegistry,
  queue,
  cache,
  archive,
  photoUploader,
}) {
  /** A request that is rejected as a whole is bisected, so that only the records at fault fail. */
  async function sendBatch(client, batch) {
    const [{ kind, clockOffsetMs }] = batch;
    // The offset that stamped the records, not the current one, reveals their skew to the server.
    const deviceTime = new Date(deviceClock.getTime() + clockOffsetMs).toISOString();
    try {
      return await RECORD_KINDS[kind].sendRecords(client, batch, deviceTime);
    } catch (error) {
      if (!isRejectionStatus(error.status)) throw error;
      if (batch.length === 1) return [{ status: error.status, error }];
      const middleIndex = Math.ceil(batch.length / 2);
      const firstResults = await sendBatch(client, batch.slice(0, middleIndex));
      return firstResults.concat(await sendBatch(client, batch.slice(middleIndex)));
    }
  }

  /** @returns {Promise<boolean>} Whether the record is finished, and can leave the queue. */
  async function storeResult(record, result, { datasetId, subjectVersions }) {
    const reply = getReply(result);
    if (reply === null) {
      if (isRejectionStatus(result.status))
        await queue.markRecordFailed(record.id, result.error, subjectVersions.get(record));
      return false;
    }
    // A replayed record differs from the stored one only by its clamped time.
    if (result.error && !record.isReplayed) await queue.addConflict(record, result.error);
    const body = result.error ? getStoredBody(record.body, reply) : record.body;
    const hasPhotos = getPhotoKeys({ body }).length > 0;
    if (hasPhotos || result.error)
      await queue.updateRecord(record.id, () => ({
        body,
        isAcknowledged: true,
        datasetId,
        receivedAt: reply.receivedAt,
      }));
    return !hasPhotos;
  }

  /** Replies are cached before their records are acknowledged, so a light never reverts in between. */
  async function storeResults(batch, results, cacheState) {
    const replies = results.flatMap((result) => getReply(result) ?? []);
    const airport = airportRegistry.getAirport(batch[0].airportId);
    if (belongsToAirport(batch[0], airport)) await cache.storeReplies(airport.id, replies);

    const syncedIds = [];
    for (const [index, record] of batch.entries()) {
      if (await storeResult(record, results[index], cacheState)) syncedIds.push(record.id);
    }
    await archive.archiveRecords(syncedIds, cacheState.datasetId);
  }

  /** Read before the request, so that a change during the request counts as later than its verdict. */
  async function readCacheState(batch) {
    const [{ airportId }] = batch;
    await cache.loadAirport(airportId);
    const subjectVersions = new Map(batch.map((record) => [record, getSubjectVersion(record, cache)]));
    return { datasetId: cache.getDatasetId(airportId), subjectVersions };
  }

  /** @returns {Promise<Error | null>} A storage failure, which must not keep later records from the server. */
  async function uploadBatch(session, batch) {
    try {
      const cacheState = await readCacheState(batch);
      const results = await sendBatch(connections.createClient(session), batch);
      const [{ reason: storageError = null }] = await Promise.allSettled([
        storeResults(batch, results, cacheState),
      ]);
      if (queue.getRecords().some(({ isAcknowledged }) => isAcknowledged))
        photoUploader.uploadPhotos(session.serverUrl);
      throwTransientFailure(results);
      return storageError;
    } finally {
      queue.releaseRecords(batch);
    }
  }

  async function uploadPendingRecords(serverUrl) {
    const session = sessions.getSession(serverUrl);
    const attemptedIds = new Set();
    const isCandidate = (record) =>
      isAwaitingUpload(record) && isAuthoredBy(record, session) && !attemptedIds.has(record.id);
    let storageError = null;

    while (sessions.isActive(session)) {
      const batch = await queue.claimRecords((records) =>
        selectNextBatch(records.filter(isCandidate), stores.queue.getState()),
      );
      if (batch.length === 0) break;
      batch.forEach(({ id }) => attemptedIds.add(id));
      storageError = (await uploadBatch(session, batch)) ?? storageError;
    }
    if (storageError) throw storageError;
  }

  /** Uploads the records of the user who is signed in to `serverUrl`. The promise never rejects. */
  function uploadRecords(serverUrl) {
    return scheduler.runTask(`upload/${serverUrl}`, () => uploadPendingRecords(serverUrl));
  }

  return { uploadRecords };
}
