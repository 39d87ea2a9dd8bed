import { getCachePrefix } from './storageFormat';

// Keeps the value readable on Android (2 MB) even when every item has a note of the maximum length.
const MAX_CACHED_ITEM_COUNT = 200;

/**
 * A light's history, or without `lightId` the airport's, for which only the latest `filters` are kept.
 * @typedef {{airportId: string, lightId?: string, filters?: object}} HistoryQuery
 */

function getHistoryKey({ airportId, lightId = 'airport' }) {
  return `${getCachePrefix(airportId)}history/${lightId}`;
}

/** Stores the newest items that were fetched for each HistoryQuery. */
export function createHistoryRepository({ storage }) {
  /** @returns {Promise<import('@services/api/types').HistoryItem[]>} */
  async function readItems(query) {
    const value = await storage.readValue(getHistoryKey(query));
    return value && JSON.stringify(value.filters) === JSON.stringify(query.filters) ? value.items : [];
  }

  async function writeItems(query, items) {
    const value = { filters: query.filters, items: items.slice(0, MAX_CACHED_ITEM_COUNT) };
    await storage.reserveSpace();
    await storage.writeEntries([[getHistoryKey(query), value]]);
  }

  return { readItems, writeItems };
}
