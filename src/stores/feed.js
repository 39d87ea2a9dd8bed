/**
 * The immutable local copy of one change feed. Items keep their order of arrival.
 * @typedef {object} Feed
 * @property {{id: string, updatedAt: string}[]} items
 * @property {Map<string, number>} indexById
 * @property {string | null} cursor The `since` parameter of the next request.
 * @property {string | null} datasetId
 * @property {boolean} isComplete Whether the first download has reached its last page.
 */

/** @returns {Feed} */
export function createFeed({ items = [], cursor = null, datasetId = null, isComplete = false } = {}) {
  const indexById = new Map();
  items.forEach((item, index) => indexById.set(item.id, index));
  return { items, indexById, cursor, datasetId, isComplete };
}

export function getFeedItem(feed, id) {
  return feed.items[feed.indexById.get(id)] ?? null;
}

/**
 * Adds or replaces items. Of two copies of an item, the one with the later `updatedAt` wins.
 * @returns {{feed: Feed, changedIndexes: number[]}} `feed` is the argument itself when nothing changed.
 */
export function upsertFeedItems(feed, incomingItems) {
  const hasNewItems = incomingItems.some(({ id }) => !feed.indexById.has(id));
  const indexById = hasNewItems ? new Map(feed.indexById) : feed.indexById;
  const items = feed.items.slice();
  const changedIndexes = [];

  for (const item of incomingItems) {
    const index = indexById.get(item.id) ?? items.length;
    if (index < items.length && items[index].updatedAt >= item.updatedAt) continue;
    items[index] = item;
    indexById.set(item.id, index);
    changedIndexes.push(index);
  }
  return { feed: changedIndexes.length > 0 ? { ...feed, items, indexById } : feed, changedIndexes };
}

/** Returns the feed at the position that follows `page`, or `feed` itself when that is unchanged. */
export function advanceFeed(feed, page) {
  const cursor = page.cursor ?? feed.cursor;
  const isComplete = feed.isComplete || !page.hasMore;
  if (cursor === feed.cursor && isComplete === feed.isComplete) return feed;
  return { ...feed, cursor, isComplete, datasetId: page.datasetId };
}
