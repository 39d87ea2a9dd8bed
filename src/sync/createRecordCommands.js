import { AppError } from '@services/AppError';
import { isPending } from '@stores/queueStore';
import { selectLight } from '@stores/viewStore';

export function createRecordCommands({ stores, sessions, clock, airportRegistry, queue, uploader }) {
  /** If the clock was set back since the light's previous record, that record would outrank the new one. */
  function getCreationTimestamp(lightId) {
    const timestamp = clock.getTimestamp();
    const previousRecord = queue
      .getRecords()
      .findLast((record) => record.lightId === lightId && isPending(record));
    const previousTimestamp = previousRecord?.body.createdAt ?? timestamp;
    return previousTimestamp > timestamp ? previousTimestamp : timestamp;
  }

  /**
   * Stamps a record with its author and the corrected time, and queues it. Resolves once it is on disk.
   * @param {{kind: string, airportId: string, body: {id: string}}} draft `body` is the request body without
   *   `createdAt`.
   * @returns {Promise<import('@stores/queueStore').QueuedRecord>}
   */
  async function saveRecord({ kind, airportId, body }) {
    const airport = airportRegistry.getVisibleAirport(airportId);
    if (airport === null) throw new AppError('airport_removed', `Airport ${airportId} is not on the device.`);
    const { serverUrl, user } = sessions.getSession(airport.systemUrl);
    const { id, lightId = null } = body;

    const record = await queue.addRecord({
      id,
      kind,
      airportId,
      serverUrl,
      userId: user.id,
      userName: user.displayName,
      lightId,
      lightCode: selectLight(stores.views.getState(), airportId, lightId)?.code ?? null,
      clockOffsetMs: clock.getOffsetMs(),
      body: { ...body, createdAt: getCreationTimestamp(lightId) },
    });
    uploader.uploadRecords(serverUrl);
    return record;
  }

  return { saveRecord };
}
