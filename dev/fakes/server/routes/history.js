import { isInHistoryCategory } from '@domain/matchesHistoryFilters';

import { requireAirport } from './airports';
import { requireSupervisor } from './auth';
import { compareTimestamps } from '../database';
import { requireLight } from './lights';
import { findFaultEventRecord } from '../records';

/** A fault's own records appear as its events. A linked action appears as itself and as its event. */
function createHistoryItems(database, stored) {
  const { id: lightId = null, code: lightCode = null } = database.lights.get(stored.lightId) ?? {};
  const entries = [
    { kind: stored.kind, record: stored.kind.startsWith('fault') ? null : stored.record },
    { kind: 'fault_event', record: findFaultEventRecord(database, stored) },
  ];
  return entries
    .filter(({ record }) => record !== null)
    .map(({ kind, record }) => {
      const { id, occurredAt, userId = null, userName = null } = record;
      return { id, kind, occurredAt, lightId, lightCode, userId, userName, record };
    });
}

/** Newest first, ties by reverse insertion order. */
function listHistoryItems(database, matchesRecord) {
  return [...database.records.values()]
    .filter((stored) => matchesRecord(stored.record, database.lights.get(stored.lightId)))
    .flatMap((stored) => createHistoryItems(database, stored))
    .sort((first, second) => compareTimestamps(first.occurredAt, second.occurredAt))
    .reverse();
}

/** The cursor is the id of the last item returned. */
function createHistoryPage({ database, query }, allItems) {
  const remainingItems = allItems.slice(allItems.findIndex((item) => item.id === query.cursor) + 1);
  const items = remainingItems.slice(0, database.historyPageSize);
  return { items, cursor: items.at(-1)?.id ?? null, hasMore: items.length < remainingItems.length };
}

export function getLightHistory(context, lightId) {
  requireLight(context, lightId);
  const items = listHistoryItems(context.database, (_record, light) => light?.id === lightId);
  return { status: 200, body: createHistoryPage(context, items) };
}

function containsText(database, { lightId, lightCode, record }, search) {
  const texts = [
    lightCode,
    database.lights.get(lightId)?.circuitId,
    record.note,
    record.description,
    record.wrenchId,
    record.reason,
  ];
  return texts.some((text) => text?.toLowerCase().includes(search.toLowerCase()));
}

export function getAirportHistory(context, airportId) {
  requireAirport(context, airportId);
  requireSupervisor(context);
  const { from, to, category, circuitId, userId, search = '' } = context.query;
  const matchesRecord = (record, light) =>
    (light ?? record).airportId === airportId && (!circuitId || light?.circuitId === circuitId);
  const matchesItem = (item) =>
    (!from || item.occurredAt >= from) &&
    (!to || item.occurredAt < to) &&
    (!category || isInHistoryCategory(item, category)) &&
    (!userId || item.userId === userId) &&
    containsText(context.database, item, search);
  const items = listHistoryItems(context.database, matchesRecord).filter(matchesItem);
  return { status: 200, body: { ...createHistoryPage(context, items), totalCount: items.length } };
}
