import { createFeed } from '@stores/feed';

import { getCachePrefix } from './storageFormat';

function getMetadataKey(airportId, feedType) {
  return `${getCachePrefix(airportId)}${feedType.name}/metadata`;
}

function getChunkKey(airportId, feedType, chunkIndex) {
  return `${getCachePrefix(airportId)}${feedType.name}/chunk/${chunkIndex}`;
}

/**
 * Stores each change feed in chunks of `feedType.chunkSize` items, because Android cannot read a value over
 * 2 MB. An item keeps its index for life, so a change rewrites one chunk.
 */
export function createFeedRepository({ storage }) {
  /** Returns an empty feed when any part is unreadable, so the next download starts afresh. */
  async function readFeed(airportId, feedType) {
    const metadata = await storage.readValue(getMetadataKey(airportId, feedType));
    if (metadata === null) return createFeed();

    const { chunkCount, ...position } = metadata;
    const keys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(airportId, feedType, index));
    const chunks = await storage.readValues(keys);
    return chunks.includes(null) ? createFeed() : createFeed({ ...position, items: [].concat(...chunks) });
  }

  /** Writes the chunks that hold `changedIndexes`, and only then the cursor. */
  async function writeFeed(airportId, feedType, { feed, changedIndexes }) {
    const { items, cursor, datasetId, isComplete } = feed;
    const { chunkSize } = feedType;
    const chunkIndexes = new Set(changedIndexes.map((index) => Math.floor(index / chunkSize)));
    const chunkEntries = [...chunkIndexes].map((chunkIndex) => [
      getChunkKey(airportId, feedType, chunkIndex),
      items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
    ]);
    if (chunkEntries.length > 0) await storage.writeEntries(chunkEntries);

    const metadata = { cursor, datasetId, isComplete, chunkCount: Math.ceil(items.length / chunkSize) };
    await storage.writeEntries([[getMetadataKey(airportId, feedType), metadata]]);
  }

  /** Call before an empty feed is first written, so that its chunks cannot complete a damaged older feed. */
  function invalidateFeed(airportId, feedType) {
    return storage.removeKeys([getMetadataKey(airportId, feedType)]);
  }

  return { readFeed, writeFeed, invalidateFeed };
}
