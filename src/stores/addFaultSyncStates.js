import { isOwnRecord } from './queueStore';

/**
 * `isLinkable` is false for another user's unsent fault: a record linked to it could not upload.
 * @typedef {import('@services/api/types').Fault & {syncState: string, isLinkable: boolean}} LocalFault
 */

/** @returns {LocalFault[]} Every fault and event has a `syncState`. A fault is synced only with its photos. */
export function addFaultSyncStates(faults, { records, sessions }) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return faults.map((fault) => {
    const report = recordsById.get(fault.id);
    return {
      ...fault,
      events: fault.events.map((event) => ({ syncState: 'synced', ...event })),
      syncState: report?.syncState ?? fault.syncState ?? 'synced',
      isLinkable: !report || report.isAcknowledged || isOwnRecord(report, sessions),
    };
  });
}
