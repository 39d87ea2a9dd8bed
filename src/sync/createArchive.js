import { isOwnRecord } from '@stores/queueStore';

const RETENTION_MS = 14 * 24 * 3_600_000;
const CLOCK_TOLERANCE_MS = 60_000;

/** The server corrects only a stamp that is in its future, which by the time of a replay it may not be. */
function clampCreationTime(record, syncTime) {
  if (Date.parse(record.body.createdAt) <= syncTime + CLOCK_TOLERANCE_MS) return record;
  return { ...record, body: { ...record.body, createdAt: new Date(syncTime).toISOString() } };
}

/** Keeps synced records, and queues them again when the dataset that acknowledged them has been replaced. */
export function createArchive({
  stores,
  repositories,
  clock,
  scheduler,
  sessions,
  airportRegistry,
  cache,
  queue,
  uploadRecords,
}) {
  const replayKeysByAirportId = new Map();

  /**
   * Moves records of one airport and author from the queue to the archive.
   * @param {string | null} datasetId The cached dataset id from before the request that was acknowledged.
   */
  async function archiveRecords(ids, datasetId) {
    const idSet = new Set(ids);
    const syncTime = clock.getLastServerTime();
    const records = queue
      .getRecords()
      .filter(({ id }) => idSet.has(id))
      .map((record) => clampCreationTime(record, Date.parse(record.receivedAt) || syncTime));
    if (records.length === 0) return;
    await repositories.archive.writeGroup(records, { syncTime, datasetId });
    await queue.markRecordsSynced(ids);
  }

  /** Selects by ICAO code, because a restore can lose the airport too. Other users' records stay archived. */
  async function replayRecords({ icao, systemUrl }, datasetId) {
    const isReplayable = (record) =>
      record.serverUrl === systemUrl && isOwnRecord(record, sessions.getSessions());
    const groups = [];
    for (const group of await repositories.archive.listGroups()) {
      if (group.icao !== icao || group.datasetId === datasetId) continue;
      const records = await repositories.archive.readGroup(group);
      if (records.some(isReplayable)) groups.push({ ...group, records });
    }
    if (groups.length === 0) return;
    await queue.requeueRecords(groups.flatMap(({ records }) => records));
    for (const group of groups) await repositories.archive.removeGroup(group);
    uploadRecords(systemUrl);
  }

  /** Checks the archive once for each combination of airport, dataset and user. */
  function scheduleReplays() {
    for (const airport of airportRegistry.getAirportIds().map(airportRegistry.getVisibleAirport)) {
      const datasetId = airport && cache.getDatasetId(airport.id);
      if (!datasetId) continue;
      const replayKey = [airport.addedAt, datasetId, sessions.getSession(airport.systemUrl).user.id].join(
        '/',
      );
      if (replayKeysByAirportId.get(airport.id) === replayKey) continue;
      replayKeysByAirportId.set(airport.id, replayKey);
      scheduler.runTask(`replay/${airport.id}`, () => replayRecords(airport, datasetId));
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

  stores.cache.subscribe(scheduleReplays);
  stores.session.subscribe(scheduleReplays);
  return { archiveRecords, removeExpiredRecords };
}
