import { isTorqueAction } from './actions';

const CATEGORY_PREDICATES = {
  faults: ({ kind, record }) => kind === 'fault_event' || (kind === 'action' && !isTorqueAction(record)),
  torques: ({ kind, record }) => kind === 'torque_exemption' || (kind === 'action' && isTorqueAction(record)),
  inspections: ({ kind }) => kind === 'inspection' || kind === 'inspection_round',
};

/** A void belongs to the category of its record. */
export function isInHistoryCategory({ kind, record }, category) {
  const subject =
    kind === 'record_void' ? { kind: record.recordKind, record: record.voidedRecord } : { kind, record };
  return CATEGORY_PREDICATES[category](subject);
}

function matchesSearch({ record }, light, search) {
  const texts = [
    light?.code,
    light?.circuitId,
    record.note,
    record.description,
    record.wrenchId,
    record.reason,
  ];
  return texts.some((text) => text?.toLowerCase().includes(search.trim().toLowerCase()));
}

/**
 * Whether `GET /airports/{id}/history` with `filters` would return `item`.
 * @param {import('@services/api/types').HistoryItem} item
 * @param {import('@services/api/types').Light | null} light The item's light.
 */
export function matchesHistoryFilters(item, light, { from, to, category, circuitId, userId, search }) {
  return (
    (!from || item.occurredAt >= from) &&
    (!to || item.occurredAt < to) &&
    (!category || isInHistoryCategory(item, category)) &&
    (!circuitId || light?.circuitId === circuitId) &&
    (!userId || item.userId === userId) &&
    (!search || matchesSearch(item, light, search))
  );
}
