import { fetchAirport, fetchFeedPage, fetchPlan } from '@services/api/airports';
import { AppError } from '@services/AppError';
import { advanceFeed, createFeed, upsertFeedItems } from '@stores/feed';
import { getDownloadTaskKey } from '@stores/syncStore';

import { FEED_TYPES } from './feedTypes';

function isSameDataset(feed, page) {
  return feed.datasetId === null || feed.datasetId === page.datasetId;
}

/** Whether a page of lights shows that the feed `feedName` has nothing new, which spares its request. */
function isFeedCurrent(feeds, feedName, lightPage) {
  const feed = feeds?.[feedName];
  if (!feed?.isComplete || feed.datasetId !== lightPage?.datasetId) return false;
  const latestChange = lightPage.latestChanges[feedName];
  return latestChange === null || (feed.cursor !== null && feed.cursor >= latestChange);
}

/**
 * Joins `firstPage` with as many of its successors as arrive. The changes of a re-import are scattered over
 * all chunks, so storing them page by page would rewrite the whole cache for each page.
 */
async function appendRemainingPages(firstPage, fetchPage) {
  let page = firstPage;
  while (page.hasMore) {
    // The caller stores what has arrived, and then repeats the failed request.
    const nextPage = await fetchPage({ since: page.cursor, isBulkDownload: true }).catch(() => null);
    if (nextPage?.datasetId !== page.datasetId) break;
    page = { ...nextPage, items: page.items.concat(nextPage.items) };
  }
  return page;
}

/** Brings an airport's settings, plan and feeds up to date, as one scheduled task for each airport. */
export function createDownloader({ connections, clock, scheduler, airportRegistry, cache, queue }) {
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

  /** @returns {Promise<object | null>} The last page, or null when its dataset is not the cached one. */
  async function downloadFeed(client, airportId, feedType, lightPage) {
    const fetchPage = (options) => fetchFeedPage(client, { airportId, feedPath: feedType.path, ...options });
    let page = null;
    do {
      const feed = cache.getFeeds(airportId)?.[feedType.name];
      if (!feed) throw new AppError('airport_removed', `Airport ${airportId} was removed while downloading.`);
      const since = feed.cursor;
      page = await fetchPage({ since, isBulkDownload: !feed.isComplete || page !== null });
      if (!isSameDataset(feed, page)) return null;
      if (feed.isComplete) page = await appendRemainingPages(page, fetchPage);
      // A first page that leaves out every row as too old has no cursor of its own.
      if (page.datasetId === lightPage?.datasetId) page.cursor ??= lightPage.latestChanges[feedType.name];
      await cache.storePage(airportId, feedType, { page, since });
    } while (page.hasMore);
    return page;
  }

  async function fetchWholeFeed(client, airportId, feedType) {
    let feed = createFeed();
    while (!feed.isComplete) {
      const page = await fetchFeedPage(client, {
        airportId,
        feedPath: feedType.path,
        since: feed.cursor,
        isBulkDownload: true,
      });
      feed = isSameDataset(feed, page)
        ? advanceFeed(upsertFeedItems(feed, page.items).feed, page)
        : createFeed();
    }
    return feed;
  }

  /** After a restore. The old feeds stay in use until the new ones are whole, so the map is never empty. */
  async function replaceDataset(client, airportId) {
    const feeds = {};
    for (const feedType of FEED_TYPES)
      feeds[feedType.name] = await fetchWholeFeed(client, airportId, feedType);
    await cache.replaceFeeds(airportId, feeds);
    queue.clearSyncedRecords();
    refreshAirport(airportId);
  }

  async function downloadFeeds(client, airportId) {
    let lightPage = null;
    for (const feedType of FEED_TYPES) {
      if (isFeedCurrent(cache.getFeeds(airportId), feedType.name, lightPage)) continue;
      const page = await downloadFeed(client, airportId, feedType, lightPage);
      if (page === null) await replaceDataset(client, airportId);
      if (feedType.name === 'lights') lightPage = page;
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

  /** Stores the rows that a WebSocket message carries. Without usable rows it pulls, which reports failures. */
  async function receiveChanges(airportId, message) {
    const pullChanges = () => downloadChanges(airportId);
    if (!message?.changes || message.datasetId !== cache.getDatasetId(airportId)) await pullChanges();
    else await cache.storeItems(airportId, message.changes).catch(pullChanges);
  }

  function cancelDownload(airportId) {
    scheduler.cancelTask(getDownloadTaskKey(airportId));
  }

  return { downloadChanges, refreshAirport, receiveChanges, cancelDownload };
}
