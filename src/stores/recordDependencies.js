/** @typedef {import('./queueStore').QueuedRecord} QueuedRecord */

function isPrerequisite(candidate, record) {
  if (candidate.isAcknowledged) return false;
  if (candidate.id === record.body.faultId) return true;
  const resolvesSameFault = candidate.body.resolvesFault && candidate.body.faultId === record.body.faultId;
  return record.kind !== 'action' && resolvesSameFault && candidate.sequence < record.sequence;
}

/**
 * Returns the records that the server must store before `record`: the report of its fault and, for a close
 * or a reopen, the actions that resolve that fault.
 * @returns {QueuedRecord[]}
 */
export function findPrerequisites(record, records) {
  return record.body.faultId ? records.filter((candidate) => isPrerequisite(candidate, record)) : [];
}

/** Whether `record` waits for one that will not upload unaided: a rejected one, or another user's. */
export function isBlocked(record, records) {
  return findPrerequisites(record, records).some(
    (prerequisite) =>
      prerequisite.syncState === 'failed' ||
      prerequisite.userId !== record.userId ||
      isBlocked(prerequisite, records),
  );
}
