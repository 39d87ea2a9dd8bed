import { fetchAirport, fetchFeedPage, fetchPlan } from '@services/api/airports';
import { getDownloadTaskKey } from '@stores/syncStore';

import { FEED_TYPES } from './feedTypes';

/** Brings an airport's settings, plan and feeds up to date, as one scheduled task for each airport. */
export function createDownloader({ connections, clock, scheduler, airportRegistry, cache }) {
  const staleSettingsIds = new Set();

  async function downloadSettings(client, airportId) {
    await airportRegistry.updateAirport(airportId, await fetchAirport(client, airportId));
    staleSettingsIds.delete(airportId);
  }

  async function downloadPlan(client, airportId) {
    const updatedAt = airportRegistry.getAirport(airportId)?.planUpdatedAt ?? null;
    if (updatedAt === (cache.getPlan(airportId)?.updatedAt ?? null)) return;
    await cache.storePlan(airportId, { updatedAt, geoJson: await fetchPlan(client, airportId) });
  }

  /** @returns {Promise<boolean>} False when the server's dataset is no longer the cached one. */
  async function downloadFeed(client, airportId, feedType) {
    let page = null;
    do {
      const feed = cache.getFeeds(airportId)?.[feedType.name];
      if (!feed) break;
      const since = feed.cursor;
      const isBulkDownload = !feed.isComplete || page !== null;
      page = await fetchFeedPage(client, { airportId, feedPath: feedType.path, since, isBulkDownload });
      if (feed.datasetId !== null && feed.datasetId !== page.datasetId) return false;
      await cache.storePage(airportId, feedType, { page, since });
    } while (page.hasMore);
    return true;
  }

  async function downloadFeeds(client, airportId) {
    for (const feedType of FEED_TYPES) {
      const isSameDataset = await downloadFeed(client, airportId, feedType);
      if (!isSameDataset) {
        await cache.resetFeeds(airportId);
        refreshAirport(airportId);
        return;
      }
    }
    await airportRegistry.updateAirport(airportId, { lastSyncAt: clock.getTimestamp() });
  }

  async function downloadAirport(airportId) {
    const airport = airportRegistry.getVisibleAirport(airportId);
    if (airport === null) return;
    await cache.loadAirport(airportId);

    const client = connections.createSignedInClient(airport.systemUrl);
    if (staleSettingsIds.has(airportId)) await downloadSettings(client, airportId);
    const downloads = [downloadFeeds(client, airportId), downloadPlan(client, airportId)];
    // The task ends only when both have settled, and then reports the first failure.
    await Promise.allSettled(downloads);
    await Promise.all(downloads);
  }

  /** Pulls the feeds. A failure appears as the airport's `error` and is retried; the promise never rejects. */
  function downloadChanges(airportId) {
    return scheduler.runTask(getDownloadTaskKey(airportId), () => downloadAirport(airportId));
  }

  /** Like `downloadChanges`, but fetches the airport's settings first. */
  function refreshAirport(airportId) {
    staleSettingsIds.add(airportId);
    return downloadChanges(airportId);
  }

  function cancelDownload(airportId) {
    scheduler.cancelTask(getDownloadTaskKey(airportId));
  }

  return { downloadChanges, refreshAirport, cancelDownload };
}
