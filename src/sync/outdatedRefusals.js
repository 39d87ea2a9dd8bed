import { getFeedItem } from '@stores/feed';
import { isOwnRecord } from '@stores/queueStore';

// The refusals that a record arriving later can overturn, as one that is replayed after a restore does.
const ORDER_DEPENDENT_CODES = ['fault_not_found', 'record_not_found', 'invalid_transition'];

/** Identifies the cached state of the record's light and fault. */
export function getSubjectVersion({ airportId, lightId, body }, cache) {
  const feeds = cache.getFeeds(airportId);
  if (feeds === null) return null;
  return [
    getFeedItem(feeds.lights, lightId)?.updatedAt,
    getFeedItem(feeds.faults, body.faultId)?.updatedAt,
  ].join('/');
}

/** Sends a record with such a refusal again whenever its light or fault has changed since. */
export function retryOutdatedRefusals({ stores, scheduler, sessions, cache, queue, uploadRecords }) {
  function isOutdated(record) {
    if (!ORDER_DEPENDENT_CODES.includes(record.error?.code)) return false;
    const version = getSubjectVersion(record, cache);
    return (
      version !== null && version !== record.subjectVersion && isOwnRecord(record, sessions.getSessions())
    );
  }

  async function retryRecords() {
    for (const { id, serverUrl } of queue.getRecords().filter(isOutdated)) {
      await queue.updateRecord(id, () => ({ syncState: 'pending', error: null }));
      uploadRecords(serverUrl);
    }
  }

  function scheduleRetry() {
    if (queue.getRecords().some(isOutdated)) scheduler.runTask('retryOutdatedRefusals', retryRecords);
  }

  [stores.cache, stores.queue, stores.session].forEach((store) => store.subscribe(scheduleRetry));
}
