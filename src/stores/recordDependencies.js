import { isPending } from './queueStore';

/** @typedef {import('./queueStore').QueuedRecord} QueuedRecord */

function isPrerequisite(candidate, record) {
  if (candidate.isAcknowledged) return false;
  if (candidate.id === record.body.faultId) return true;
  if (candidate.body.faultId !== record.body.faultId || candidate.sequence >= record.sequence) return false;
  // A refused reopen will never apply, and the action is evidence of work regardless.
  if (record.kind === 'action') return candidate.kind === 'fault_reopen' && isPending(candidate);
  return Boolean(candidate.body.resolvesFault);
}

/**
 * Returns the records that the server must store before `record`: the report of its fault; for an action,
 * the earlier reopens of that fault; and for a close or a reopen, the earlier actions that resolve it.
 * A round waits for the reports of its faults.
 * @returns {QueuedRecord[]}
 */
export function findPrerequisites(record, records) {
  const { faultId, faultIds } = record.body;
  if (faultIds) return records.filter(({ id, isAcknowledged }) => !isAcknowledged && faultIds.includes(id));
  return faultId ? records.filter((candidate) => isPrerequisite(candidate, record)) : [];
}

/** @typedef {{reason: 'other_user' | 'rejected', kind: string, userName: string}} Blocker */

/** @returns {Blocker | null} The record that `record` waits for, directly or not, and that cannot upload now. */
export function findBlocker(record, records) {
  for (const prerequisite of findPrerequisites(record, records)) {
    const { kind, userId, userName } = prerequisite;
    if (userId !== record.userId) return { reason: 'other_user', kind, userName };
    if (!isPending(prerequisite)) return { reason: 'rejected', kind, userName };
    const blocker = findBlocker(prerequisite, records);
    if (blocker) return blocker;
  }
  return null;
}
