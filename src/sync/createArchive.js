import { findEventOfRecord } from '@domain/faults';
import { getFeedItem } from '@stores/feed';
import { isPending } from '@stores/queueStore';

const RETENTION_MS = 14 * 24 * 3_600_000;

/** Matches by ICAO code and not by id, because a restore can lose the airport too. */
function isFromAirport({ serverUrl, orgIds }, airport) {
  return serverUrl === airport.systemUrl && orgIds.includes(airport.orgId);
}

/** Queuing such a record again would only hold back colleagues' work on its fault. */
function isInFaultFeed({ id, body }, faultFeed) {
  const fault = getFeedItem(faultFeed, body.faultId ?? id);
  return Boolean(fault && findEventOfRecord(fault, id));
}

/** Keeps synced records, and queues them again when the dataset that acknowledged them has been replaced. */
export function createArchive({
  stores,
  repositories,
  clock,
  scheduler,
  airportRegistry,
  cache,
  queue,
  uploadRecords,
}) {
  const checkedDatasetIds = new Map();

  /**
   * Moves records of one airport from the queue to the archive.
   * @param {string | null} datasetId The cached dataset id from before the request that was acknowledged.
   */
  async function archiveRecords(ids, datasetId) {
    const idSet = new Set(ids);
    const records = queue.getRecords().filter(({ id }) => idSet.has(id));
    if (records.length === 0) return;
    await repositories.archive.writeGroup(records, { syncTime: clock.getLastServerTime(), datasetId });
    await queue.markRecordsSynced(ids);
  }

  async function requeueLostRecords(airport, { lights, faults }) {
    const lostGroups = [];
    for (const group of await repositories.archive.listGroups()) {
      if (group.icao !== airport.icao || group.datasetId === lights.datasetId) continue;
      const records = await repositories.archive.readGroup(group);
      if (records.some((record) => isFromAirport(record, airport))) lostGroups.push({ ...group, records });
    }
    await queue.requeueRecords(
      lostGroups.flatMap(({ records }) => records).filter((record) => !isInFaultFeed(record, faults)),
    );
    for (const group of lostGroups) {
      // A second restore, of an older backup, can still lose these.
      const survivingRecords = group.records.filter((record) => isInFaultFeed(record, faults));
      if (survivingRecords.length > 0) {
        await repositories.archive.writeGroup(survivingRecords, { ...group, datasetId: lights.datasetId });
      }
      await repositories.archive.removeGroup(group);
    }
  }

  async function replayRecords(airportId) {
    const airport = airportRegistry.getAirport(airportId);
    const feeds = cache.getFeeds(airportId);
    if (!airport || !feeds || feeds.faults.datasetId !== feeds.lights.datasetId) return;
    if (checkedDatasetIds.get(airportId) !== feeds.lights.datasetId) {
      await requeueLostRecords(airport, feeds);
      checkedDatasetIds.set(airportId, feeds.lights.datasetId);
    }
    const records = queue
      .getRecords()
      .filter((record) => record.isReplayed && isFromAirport(record, airport));
    // A refused record may have needed a fault, or its resolution, that another device has replayed since.
    for (const { id } of records.filter((record) => !isPending(record))) {
      await queue.updateRecord(id, () => ({ syncState: 'pending', error: null }));
    }
    if (records.length > 0) uploadRecords(airport.systemUrl);
  }

  function handleCacheChange({ feedsByAirportId }, previousState) {
    for (const [airportId, { faults }] of Object.entries(feedsByAirportId)) {
      const previousFaults = previousState.feedsByAirportId[airportId]?.faults;
      const isUnchanged = previousFaults?.isComplete && previousFaults.items === faults.items;
      if (faults.isComplete && !isUnchanged)
        scheduler.runTask(`replay/${airportId}`, () => replayRecords(airportId));
    }
  }

  /** Ages are measured in server time, so a wrong device clock expires nothing. */
  function removeExpiredRecords() {
    return scheduler.runTask('removeExpiredRecords', async () => {
      for (const group of await repositories.archive.listGroups()) {
        if (group.syncTime < clock.getLastServerTime() - RETENTION_MS)
          await repositories.archive.removeGroup(group);
      }
    });
  }

  stores.cache.subscribe(handleCacheChange);
  return { archiveRecords, removeExpiredRecords };
}
