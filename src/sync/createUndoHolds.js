/**
 * Keeps new records from the uploader while they can be undone. A hold is a timer in memory: it ignores the
 * device's clock, and ends with the process.
 */
export function createUndoHolds({ stores, uploader }) {
  const timersByRecordId = new Map();

  function publishHolds() {
    stores.queue.setState({ heldIds: [...timersByRecordId.keys()] });
  }

  function endHold(recordId) {
    clearTimeout(timersByRecordId.get(recordId));
    if (timersByRecordId.delete(recordId)) publishHolds();
  }

  function startHold({ id, serverUrl }, holdMs) {
    const timer = setTimeout(() => {
      endHold(id);
      uploader.uploadRecords(serverUrl);
    }, holdMs);
    timersByRecordId.set(id, timer);
    publishHolds();
  }

  return {
    startHold,
    endHold,
    endAllHolds: () => [...timersByRecordId.keys()].forEach(endHold),
    isHeld: (recordId) => timersByRecordId.has(recordId),
  };
}
