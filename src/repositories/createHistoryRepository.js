import { getCachePrefix } from './storageFormat';

// Keeps the value readable on Android (2 MB) even when every item has a note of the maximum length.
const MAX_CACHED_ITEM_COUNT = 200;

function getHistoryKey({ airportId, lightId }) {
  return `${getCachePrefix(airportId)}history/${lightId}`;
}

/** Stores the newest history items that were fetched for each light. */
export function createHistoryRepository({ storage }) {
  /** @returns {Promise<import('@services/api/types').HistoryItem[]>} */
  async function readItems(lightReference) {
    return (await storage.readValue(getHistoryKey(lightReference))) ?? [];
  }

  async function writeItems(lightReference, items) {
    await storage.reserveSpace();
    await storage.writeEntries([[getHistoryKey(lightReference), items.slice(0, MAX_CACHED_ITEM_COUNT)]]);
  }

  return { readItems, writeItems };
}
