import { AppError } from '@services/AppError';
import { belongsToAirport, isAuthoredBy, isPending } from '@stores/queueStore';

import { RECORD_KINDS } from './recordKinds';
import { isRejectionStatus } from './retryPolicy';

const BATCH_KEY_FIELDS = ['kind', 'airportId', 'clockOffsetMs'];

/** Returns the longest prefix of `records` that one request can carry. */
function getNextBatch(records) {
  const [firstRecord] = records;
  const candidates = records.slice(0, RECORD_KINDS[firstRecord.kind].maxBatchSize);
  const endIndex = candidates.findIndex((record) =>
    BATCH_KEY_FIELDS.some((field) => record[field] !== firstRecord[field]),
  );
  return endIndex === -1 ? candidates : candidates.slice(0, endIndex);
}

/** Uploads the queue in creation order, as one scheduled task for each server. */
export function createUploader({
  deviceClock,
  sessions,
  connections,
  scheduler,
  airportRegistry,
  queue,
  cache,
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
      if (batch.length === 1) return [{ status: error.status, record: null, error }];
      const middleIndex = Math.ceil(batch.length / 2);
      const firstResults = await sendBatch(client, batch.slice(0, middleIndex));
      return firstResults.concat(await sendBatch(client, batch.slice(middleIndex)));
    }
  }

  /** Replies are cached before their records leave the queue, so a light never reverts in between. */
  async function storeResults(batch, results) {
    for (const [index, { status, error }] of results.entries()) {
      if (isRejectionStatus(status)) await queue.markRecordFailed(batch[index], error);
    }
    const replies = results.flatMap(({ record }) => record ?? []);
    const airport = airportRegistry.getAirport(batch[0].airportId);
    if (belongsToAirport(batch[0], airport)) await cache.storeReplies(airport.id, replies);
    await queue.markRecordsSynced(batch.filter((_, index) => results[index].record));
  }

  function throwTransientFailure(results) {
    const failure = results.find(({ record, status }) => !record && !isRejectionStatus(status));
    if (failure) throw new AppError(failure.error.code, failure.error.message, { status: failure.status });
  }

  async function uploadPendingRecords(serverUrl) {
    const session = sessions.getSession(serverUrl);
    if (!session?.token) return;
    const client = connections.createClient(session);
    const remainingRecords = queue
      .getRecords()
      .filter((record) => isPending(record) && isAuthoredBy(record, session));
    let storageError = null;

    while (remainingRecords.length > 0 && sessions.getSession(serverUrl)?.token === session.token) {
      const batch = getNextBatch(remainingRecords);
      remainingRecords.splice(0, batch.length);
      const results = await sendBatch(client, batch);
      // Full storage leaves this batch pending, but must not keep later records from the server.
      await storeResults(batch, results).catch((error) => {
        storageError = error;
      });
      throwTransientFailure(results);
    }
    if (storageError) throw storageError;
  }

  /** Uploads the records of the user who is signed in to `serverUrl`. The promise never rejects. */
  function uploadRecords(serverUrl) {
    return scheduler.runTask(`upload/${serverUrl}`, () => uploadPendingRecords(serverUrl));
  }

  return { uploadRecords };
}
