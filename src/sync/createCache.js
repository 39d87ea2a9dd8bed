import { advanceFeed, upsertFeedItems } from '@stores/feed';
import { setStoreEntry } from '@stores/setStoreEntry';

import { createMutex } from './createMutex';
import { FEED_TYPES } from './feedTypes';

/**
 * Owns the cache store and its copy on disk: each airport's feeds and plan. Operations run one at a time,
 * and the store changes only after the write has succeeded.
 */
export function createCache({ stores, repositories, airportRegistry }) {
  const runExclusive = createMutex();

  function getFeeds(airportId) {
    return stores.cache.getState().feedsByAirportId[airportId] ?? null;
  }

  function getDatasetId(airportId) {
    return getFeeds(airportId)?.lights.datasetId ?? null;
  }

  function setFeeds(airportId, feeds) {
    setStoreEntry(stores.cache, 'feedsByAirportId', airportId, feeds);
  }

  function getPlan(airportId) {
    return stores.cache.getState().plansByAirportId[airportId] ?? null;
  }

  function setPlan(airportId, plan) {
    setStoreEntry(stores.cache, 'plansByAirportId', airportId, plan);
  }

  async function readAirport(airportId) {
    // An unreadable plan is downloaded again, and must not hide the lights meanwhile.
    setPlan(airportId, await repositories.plans.readPlan(airportId).catch(() => null));
    const feeds = {};
    for (const feedType of FEED_TYPES)
      feeds[feedType.name] = await repositories.feeds.readFeed(airportId, feedType);
    setFeeds(airportId, feeds);
  }

  /** Runs `operation` once the airport's cache is in memory. Skips it if the airport has been removed. */
  function runWithAirport(airportId, operation) {
    return runExclusive(async () => {
      if (airportRegistry.getAirport(airportId) === null) return;
      if (getFeeds(airportId) === null) await readAirport(airportId);
      await operation?.();
    });
  }

  async function commitFeed(airportId, feedType, update) {
    const currentFeed = getFeeds(airportId)[feedType.name];
    if (update.feed === currentFeed) return;
    if (currentFeed.items.length === 0) await repositories.feeds.invalidateFeed(airportId, feedType);
    await repositories.feeds.writeFeed(airportId, feedType, update);
    setFeeds(airportId, { ...getFeeds(airportId), [feedType.name]: update.feed });
  }

  /** Stores the page that was requested with `since`, unless the feed has been reset in the meantime. */
  function storePage(airportId, feedType, { page, since }) {
    return runWithAirport(airportId, async () => {
      const currentFeed = getFeeds(airportId)[feedType.name];
      if (currentFeed.cursor !== since) return;
      const { feed, changedIndexes } = upsertFeedItems(currentFeed, page.items);
      if (feed.items.length > currentFeed.items.length) await repositories.reserveSpace();
      await commitFeed(airportId, feedType, { feed: advanceFeed(feed, page), changedIndexes });
    });
  }

  /** Stores items that arrived outside their feeds. No cursor moves: other changes may precede them. */
  function storeItems(airportId, itemsByFeedName) {
    const datasetId = getDatasetId(airportId);
    return runWithAirport(airportId, async () => {
      // The feeds were replaced while this waited, and the items may be from the old dataset.
      if (datasetId !== null && datasetId !== getDatasetId(airportId)) return;
      for (const feedType of FEED_TYPES) {
        const items = itemsByFeedName[feedType.name];
        if (items.length > 0)
          await commitFeed(airportId, feedType, upsertFeedItems(getFeeds(airportId)[feedType.name], items));
      }
    });
  }

  function storeReplies(airportId, replies) {
    // Replies of one batch can share an `updatedAt`; the last of them is the most recent.
    const getItems = ({ getReplyItem }) => replies.flatMap((reply) => getReplyItem(reply) ?? []).reverse();
    return storeItems(
      airportId,
      Object.fromEntries(FEED_TYPES.map((feedType) => [feedType.name, getItems(feedType)])),
    );
  }

  function storePlan(airportId, plan) {
    return runWithAirport(airportId, async () => {
      await repositories.plans.writePlan(airportId, plan);
      setPlan(airportId, plan);
    });
  }

  /** Replaces everything that is cached for the airport, except its plan, with complete `feeds`. */
  function replaceFeeds(airportId, feeds) {
    return runWithAirport(airportId, async () => {
      await repositories.removeCachedValues(airportId);
      await repositories.reserveSpace();
      for (const feedType of FEED_TYPES) {
        const feed = feeds[feedType.name];
        await repositories.feeds.writeFeed(airportId, feedType, {
          feed,
          changedIndexes: [...feed.items.keys()],
        });
      }
      setFeeds(airportId, feeds);
    });
  }

  function removeAirport(airportId) {
    return runExclusive(async () => {
      setFeeds(airportId, undefined);
      setPlan(airportId, undefined);
      await repositories.removeCachedValues(airportId);
      await repositories.plans.removePlan(airportId);
    });
  }

  return {
    getFeeds,
    getDatasetId,
    getPlan,
    loadAirport: (airportId) => runWithAirport(airportId),
    storePage,
    storeItems,
    storeReplies,
    storePlan,
    replaceFeeds,
    removeAirport,
  };
}
