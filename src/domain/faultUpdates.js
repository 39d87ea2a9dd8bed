import { findEventOfRecord, getNextFaultStatus } from './faults';

/** @typedef {import('./applyRecords').AppliedRecord} AppliedRecord */

/**
 * Returns the timeline event of `type` that `record` causes, without its `status`.
 * @param {AppliedRecord} record
 */
export function createFaultEvent({ body, userId, userName, syncState }, type) {
  return {
    id: body.id,
    type,
    createdAt: body.createdAt,
    occurredAt: body.createdAt,
    userId,
    userName,
    note: body.note ?? '',
    actionId: null,
    action: null,
    syncState,
  };
}

/** Returns the event of an action on its linked fault. An incomplete action never resolves. */
export function createActionEvent(record, complete) {
  const { id, type, torqueNm = null, newSerial = null, note, resolvesFault } = record.body;
  return {
    ...createFaultEvent(record, resolvesFault && complete ? 'resolved' : 'progressed'),
    actionId: id,
    action: { type, torqueNm, newSerial, note, complete, void: null },
  };
}

/** Returns the open fault that the report `record` creates. */
export function createFault(record, light) {
  const { id, lightId, category, severity, description, photoKeys, createdAt } = record.body;
  return {
    id,
    airportId: light.airportId,
    lightId,
    lightCode: light.code,
    category,
    severity,
    description,
    photoKeys,
    status: 'open',
    reportedBy: record.userId,
    reportedByName: record.userName,
    reportedAt: createdAt,
    resolvedAt: null,
    closedBy: null,
    updatedAt: createdAt,
    events: [{ ...createFaultEvent(record, 'reported'), status: 'open' }],
    syncState: record.syncState,
  };
}

/** Returns `fault` after `event`, or `fault` itself when it already has the event or does not allow it. */
export function applyEventToFault(fault, event) {
  const status = findEventOfRecord(fault, event.id) ? null : getNextFaultStatus(fault, event);
  if (status === null) return fault;
  const resolvedAtByStatus = { resolved: event.occurredAt, closed: fault.resolvedAt };
  return {
    ...fault,
    status,
    resolvedAt: resolvedAtByStatus[status] ?? null,
    closedBy: status === 'closed' ? event.userId : null,
    events: [...fault.events, { ...event, status }],
    syncState: event.syncState,
  };
}
