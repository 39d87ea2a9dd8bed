import { AppError } from '@services/AppError';
import { selectLight } from '@stores/viewStore';

export function createRecordCommands({ stores, sessions, clock, airportRegistry, queue, uploader }) {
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
      body: { ...body, createdAt: clock.getTimestamp() },
    });
    uploader.uploadRecords(serverUrl);
    return record;
  }

  return { saveRecord };
}
