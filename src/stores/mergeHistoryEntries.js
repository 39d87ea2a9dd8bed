import { matchesHistoryFilters } from '@domain/matchesHistoryFilters';
import { createVoidSummary } from '@domain/voids';

import { getFeedItem } from './feed';
import { convertFaultToItems, convertRecordToItems, convertRoundToItem } from './localHistoryItems';

/**
 * @typedef {import('@services/api/types').HistoryItem & {isEditable: boolean} &
 *   Pick<import('./queueStore').QueuedRecord, 'syncState' | 'error'>} HistoryEntry
 */

/** Equal for the local and the server's item, and equal to the record's id for an item that is a record. */
function getItemKey({ id, record }) {
  return record.actionId ? `event/${record.actionId}` : id;
}

function listLocalItems({ query: { lightId, filters = {} }, records, view, includesCachedFeeds }) {
  const matchesLight = (source) => !lightId || source.lightId === lightId;
  const isIncluded = ({ syncState }) => includesCachedFeeds || syncState === 'pending';
  const recordItems = records.filter(matchesLight).flatMap((record) => convertRecordToItems(record, view));
  const eventItems = view.faults
    .filter((fault) => matchesLight(fault) && isIncluded(fault))
    .flatMap((fault) => convertFaultToItems(fault, view))
    .filter(({ record }) => isIncluded(record));
  const rounds = includesCachedFeeds && !lightId ? view.feeds.inspectionRounds.items : [];
  const roundItems = rounds.map((round) => convertRoundToItem(round, view));
  return [...recordItems, ...eventItems, ...roundItems].filter((item) =>
    matchesHistoryFilters(item, getFeedItem(view.allLights, item.lightId), filters),
  );
}

/** Returns a function that marks an item whose void is among `records`, which a fetched item may predate. */
function createVoidMarker(records) {
  const voids = records.filter(({ kind, syncState }) => kind === 'record_void' && syncState !== 'failed');
  const summariesById = new Map(voids.map((record) => [record.body.recordId, createVoidSummary(record)]));
  return (item) => {
    const summary = summariesById.get(item.id);
    return summary && !item.record.void ? { ...item, record: { ...item.record, void: summary } } : item;
  };
}

/**
 * Merges fetched history items with what the device knows. The server's copy of an item wins.
 * @param {object} sources
 * @param {import('@services/api/types').HistoryItem[]} sources.items
 * @param {import('./queueStore').QueuedRecord[]} sources.records The airport's queued and just synced records.
 * @param {import('./deriveAirportView').AirportView | null} sources.view
 * @param {Set<string>} sources.editableIds
 * @param {import('@repositories/createHistoryRepository').HistoryQuery} sources.query
 * @param {boolean} sources.includesCachedFeeds Adds synced fault events and rounds, which `items` may lack.
 * @returns {HistoryEntry[]} Newest first.
 */
export function mergeHistoryEntries(sources) {
  const { items, records, view, editableIds } = sources;
  const localItems = view ? listLocalItems(sources) : [];
  const localItemsByKey = new Map(localItems.map((item) => [getItemKey(item), item]));
  const fetchedKeys = new Set(items.map(getItemKey));
  const unfetchedItems = [...localItemsByKey.values()].filter((item) => !fetchedKeys.has(getItemKey(item)));
  const recordsById = new Map(records.map((record) => [record.id, record]));

  return [...unfetchedItems.reverse(), ...items]
    .map(createVoidMarker(records))
    .map((item) => {
      const key = getItemKey(item);
      const { syncState = 'synced', error = null } = recordsById.get(key) ?? item.record;
      return { ...item, syncState, error, isEditable: editableIds.has(key) };
    })
    .sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));
}
