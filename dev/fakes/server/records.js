import { isDeepStrictEqual } from 'node:util';

import { applyRecords } from '@domain/applyRecords';

import { publishChange } from './changes';
import { RequestError } from './errors';

const CLOCK_TOLERANCE_MS = 60_000;

function createReply(database, { record, lightId }) {
  return { ...record, light: database.lights.get(lightId) };
}

/** A future `createdAt` is corrected by the device's clock skew, to `receivedAt` at the latest. */
function resolveTimes(createdAt, deviceTime) {
  const receivedTime = Date.now();
  const createdTime = Date.parse(createdAt);
  const isFutureDated = createdTime > receivedTime + CLOCK_TOLERANCE_MS;
  const skewMs = isFutureDated && deviceTime ? Date.parse(deviceTime) - receivedTime : 0;
  return {
    receivedAt: new Date(receivedTime).toISOString(),
    occurredAt: new Date(Math.min(createdTime - skewMs, receivedTime)).toISOString(),
    isFutureDated,
  };
}

/** Returns the response to a repeated upload of `request`, or null when its id is new. */
export function findRepeatedUpload({ database, user }, request) {
  const stored = database.records.get(request.id);
  if (!stored) return null;
  const isAuthor = stored.record.userId === user.id;
  const reply = createReply(database, stored);
  if (isAuthor && isDeepStrictEqual(stored.request, request)) return { status: 200, body: reply };
  const detail = `Record id=${request.id} is stored with other content.`;
  throw new RequestError('record_conflict', detail, isAuthor ? { record: reply } : {});
}

/** Stores a new record with `computedFields`, applies it to `light`, and returns the 201 response. */
export function storeRecord({ database, user, deviceTime }, { kind, request, light, computedFields }) {
  const author = { userId: user.id, userName: user.displayName };
  const record = { ...request, ...computedFields, ...author, ...resolveTimes(request.createdAt, deviceTime) };
  const stored = { kind, lightId: light.id, request, record };
  database.records.set(request.id, stored);

  const body = { ...request, createdAt: record.occurredAt };
  const state = applyRecords({ light, faults: [] }, [{ kind, body, ...author }]);
  database.lights.set(light.id, { ...state.light, updatedAt: publishChange(database, light.airportId) });
  return { status: 201, body: createReply(database, stored) };
}
