import { object } from 'yup';

import { isTorqueAction } from './actions';
import { noteSchema } from './notes';

export const VOIDABLE_KINDS = ['action', 'inspection'];

export const voidSchema = object({ reason: noteSchema.required('reasonRequired') });

/** Whether `user` may void a history entry. An unsent record is edited by its author instead. */
export function canVoidEntry({ kind, syncState, record }, user) {
  return (
    Boolean(user?.isSupervisor) && VOIDABLE_KINDS.includes(kind) && syncState === 'synced' && !record.void
  );
}

/** Returns the `void` field that a queued void gives its record. */
export function createVoidSummary({ body, userName }) {
  return { id: body.id, reason: body.reason, userName, occurredAt: body.createdAt };
}

/** Returns the resolved or closed fault whose latest resolution is the action `actionId`, or null. */
export function findFaultResolvedBy(faults, actionId) {
  const isResolvedByAction = ({ resolvedAt, events }) =>
    resolvedAt !== null && events.findLast(({ type }) => type === 'resolved')?.actionId === actionId;
  return faults.find(isResolvedByAction) ?? null;
}

/**
 * Only the server has every earlier record. Until it has derived the light again, what the voided record had
 * set is cleared, so that the light errs towards being due.
 */
function withdrawFromLight(light, { recordKind, voidedRecord: record }) {
  if (recordKind === 'inspection') {
    return record.occurredAt === light.lastInspectedAt ? { ...light, lastInspectedAt: null } : light;
  }
  if (isTorqueAction(record) && record.complete && record.occurredAt === light.lastTorqueAt) {
    return { ...light, lastTorqueAt: null, lastTorqueNm: null };
  }
  const isLatestReplace = record.type === 'replace' && record.occurredAt === light.lastReplacedAt;
  return isLatestReplace ? { ...light, serial: record.previousSerial, lastReplacedAt: null } : light;
}

function markVoidedAction(fault, record) {
  const isVoided = ({ actionId }) => actionId === record.body.recordId;
  if (!fault.events.some(isVoided)) return fault;
  const markEvent = ({ action, ...event }) => ({
    ...event,
    action: { ...action, void: action.void ?? createVoidSummary(record) },
  });
  return { ...fault, events: fault.events.map((event) => (isVoided(event) ? markEvent(event) : event)) };
}

/** Applies a queued void to a light and its faults. No fault's status changes. */
export function applyVoid({ light, faults }, record) {
  return {
    light: withdrawFromLight(light, record.body),
    faults: faults.map((fault) => markVoidedAction(fault, record)),
  };
}
