import { compareTimestamps } from './database';
import { requireLight } from './lights';

function createHistoryItem(database, { kind, lightId, record }) {
  const { id, occurredAt, userId, userName } = record;
  return {
    id,
    kind,
    occurredAt,
    lightId,
    lightCode: database.lights.get(lightId).code,
    userId,
    userName,
    record,
  };
}

/** Newest first, ties by reverse insertion order. The cursor is the id of the last item returned. */
function createHistoryPage({ database, query }, storedRecords) {
  const allItems = storedRecords
    .map((stored) => createHistoryItem(database, stored))
    .sort((first, second) => compareTimestamps(first.occurredAt, second.occurredAt))
    .reverse();
  const remainingItems = allItems.slice(allItems.findIndex((item) => item.id === query.cursor) + 1);
  const items = remainingItems.slice(0, database.historyPageSize);
  return { items, cursor: items.at(-1)?.id ?? null, hasMore: items.length < remainingItems.length };
}

export function getLightHistory(context, lightId) {
  requireLight(context, lightId);
  const storedRecords = [...context.database.records.values()].filter((stored) => stored.lightId === lightId);
  return { status: 200, body: createHistoryPage(context, storedRecords) };
}
