import { isActionComplete } from '@domain/actions';
import { createFault, createFaultEvent } from '@domain/faultUpdates';

import { getFeedItem } from './feed';

/** @typedef {import('@services/api/types').HistoryItem} HistoryItem */

const STATUS_CHANGES_BY_KIND = {
  fault_close: { type: 'closed', status: 'closed' },
  fault_reopen: { type: 'reopened', status: 'open' },
};

function createItem({ kind, record, lightId, id = record.id }, view) {
  const { occurredAt, userId, userName } = record;
  const lightCode = getFeedItem(view.allLights, lightId)?.code ?? null;
  return { id, kind, occurredAt, lightId, lightCode, userId, userName, record };
}

function createEventItem(fault, event, view) {
  const { id: faultId, lightId, category, severity, description, photoKeys } = fault;
  const record = { ...event, faultId, category, severity, description, photoKeys };
  // A queued action shares its id with its event.
  const id = event.actionId ? `event/${event.actionId}` : event.id;
  return createItem({ kind: 'fault_event', record, lightId, id }, view);
}

/** Adds to a queued record's body the fields that the server gives every stored record. */
export function convertToStoredRecord({ body, userId, userName }) {
  return { ...body, userId, userName, occurredAt: body.createdAt, receivedAt: null, isFutureDated: false };
}

/** @returns {HistoryItem} */
export function convertRoundToItem(round, view) {
  return createItem({ kind: 'inspection_round', record: round, lightId: null }, view);
}

/**
 * Converts a queued record to the item that the server will return for it.
 * @returns {HistoryItem[]} Empty when the record's light or fault is not in `view`.
 */
export function convertRecordToItems(queuedRecord, view) {
  const { kind, lightId, body } = queuedRecord;
  if (kind === 'inspection_round') return [convertRoundToItem(convertToStoredRecord(queuedRecord), view)];
  const light = getFeedItem(view.allLights, lightId);
  if (light === null) return [];
  if (kind === 'fault') return convertFaultToItems(createFault(queuedRecord, light), view);
  if (kind in STATUS_CHANGES_BY_KIND) {
    const { type, status } = STATUS_CHANGES_BY_KIND[kind];
    const fault = view.faults.find(({ id }) => id === body.faultId);
    return fault ? [createEventItem(fault, { ...createFaultEvent(queuedRecord, type), status }, view)] : [];
  }

  const record = convertToStoredRecord(queuedRecord);
  if (kind === 'action') record.complete = isActionComplete(body, light);
  return [createItem({ kind, record, lightId }, view)];
}

/** @returns {HistoryItem[]} One item for each of the fault's events. */
export function convertFaultToItems(fault, view) {
  return fault.events.map((event) => createEventItem(fault, event, view));
}
