import { isLatest } from './timestamps';

/** @typedef {import('@services/api/types').Fault} Fault */

export const FAULT_CATEGORIES = ['lamp_out', 'damaged', 'dim', 'water_ingress', 'loose', 'other'];
export const FAULT_SEVERITIES = ['low', 'medium', 'high'];
export const FAULT_STATUSES = ['open', 'in_progress', 'resolved', 'closed'];

const UNRESOLVED_STATUSES = ['open', 'in_progress'];

/**
 * The transitions by event type. An event dated before the latest `notBefore` event was recorded without
 * knowledge of it, and does not apply.
 */
const TRANSITIONS = {
  progressed: { from: UNRESOLVED_STATUSES, to: 'in_progress', notBefore: 'reopened' },
  resolved: { from: UNRESOLVED_STATUSES, to: 'resolved', notBefore: 'reopened' },
  closed: { from: ['resolved'], to: 'closed', notBefore: 'resolved' },
  reopened: { from: ['resolved'], to: 'open', notBefore: 'resolved' },
};

export function isFaultUnresolved(fault) {
  return UNRESOLVED_STATUSES.includes(fault.status);
}

export function canReopenFault(fault) {
  return TRANSITIONS.reopened.from.includes(fault.status);
}

export function canCloseFault(fault, user) {
  return user.isSupervisor && TRANSITIONS.closed.from.includes(fault.status);
}

/**
 * @param {Fault} fault
 * @param {{type: keyof typeof TRANSITIONS, occurredAt: string}} event
 * @returns {string | null} The status after `event`, or null when the event does not apply to `fault`.
 */
export function getNextFaultStatus(fault, { type, occurredAt }) {
  const { from, to, notBefore } = TRANSITIONS[type];
  const earliestTimestamp = fault.events.findLast((event) => event.type === notBefore)?.occurredAt ?? null;
  return from.includes(fault.status) && isLatest(occurredAt, earliestTimestamp) ? to : null;
}

/** Returns the event of `fault` that the record `recordId` caused, if any. */
export function findEventOfRecord(fault, recordId) {
  return fault.events.find(({ id, actionId }) => (actionId ?? id) === recordId);
}

/** Returns the `faultState` of a light that has `faults`. Open outranks in progress. */
export function getFaultState(faults) {
  return UNRESOLVED_STATUSES.find((status) => faults.some((fault) => fault.status === status)) ?? 'none';
}
