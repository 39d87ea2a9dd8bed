import { isDeepStrictEqual } from 'node:util';

import { object, string } from 'yup';

import { applyRecords } from '@domain/applyRecords';

import { publishChange } from './changes';
import { RequestError, parseBody } from './errors';

const CLOCK_TOLERANCE_MS = 60_000;
const MAX_CORRECTED_AGE_MS = 7 * 24 * 3_600_000;
const IGNORED_FIELDS = ['userId', 'complete', 'syncState'];

/** Returns the schema of a record with `fields`. It refuses any other field. */
export function createRecordSchema(fields) {
  return object({ id: string().required(), createdAt: string().required().datetime(), ...fields }).exact();
}

function createReply(database, { record, lightId }) {
  return { ...record, light: database.lights.get(lightId) };
}

/** A future `createdAt` is corrected by the device's clock skew, to `receivedAt` at the latest. */
function resolveTimes(createdAt, deviceTime) {
  const receivedTime = Date.now();
  const createdTime = Date.parse(createdAt);
  const isFutureDated = createdTime > receivedTime + CLOCK_TOLERANCE_MS;
  const skewMs = isFutureDated && deviceTime ? Date.parse(deviceTime) - receivedTime : 0;
  const correctedTime = Math.min(createdTime - skewMs, receivedTime);
  const isPlausible = !isFutureDated || correctedTime >= receivedTime - MAX_CORRECTED_AGE_MS;
  return {
    receivedAt: new Date(receivedTime).toISOString(),
    occurredAt: new Date(isPlausible ? correctedTime : receivedTime).toISOString(),
    isFutureDated,
  };
}

function answerRepeatedUpload({ database, user }, { schema, body }) {
  const stored = database.records.get(body.id);
  const isAuthor = stored.record.userId === user.id;
  const isIdentical = schema.isValidSync(body) && isDeepStrictEqual(stored.request, schema.cast(body));
  const reply = createReply(database, stored);
  if (isAuthor && isIdentical) return { status: 200, body: reply };
  const detail = `Record id=${body.id} is stored with other content.`;
  throw new RequestError('record_conflict', detail, isAuthor ? { record: reply } : {});
}

/** Stores a new record with `computedFields`, applies it to `light`, and returns the 201 response. */
function storeRecord({ database, user, deviceTime }, { kind, request, light, computedFields }) {
  const author = { userId: user.id, userName: user.displayName };
  const record = { ...request, ...computedFields, ...author, ...resolveTimes(request.createdAt, deviceTime) };
  const stored = { kind, lightId: light.id, request, record };
  database.records.set(request.id, stored);

  const body = { ...request, createdAt: record.occurredAt };
  const state = applyRecords({ light, faults: [] }, [{ kind, body, ...author }]);
  database.lights.set(light.id, { ...state.light, updatedAt: publishChange(database, light.airportId) });
  return { status: 201, body: createReply(database, stored) };
}

/**
 * Handles the upload in `context.body`. A repeated id is checked before any other rule.
 * @param {object} writer
 * @param {(context: object, request: object) => {light: object, computedFields?: object}} writer.checkRequest
 */
export function writeRecord(context, { kind, schema, checkRequest }) {
  const body = Object.fromEntries(
    Object.entries(context.body).filter(([name, value]) => value !== null && !IGNORED_FIELDS.includes(name)),
  );
  if (context.database.records.has(body.id)) return answerRepeatedUpload(context, { schema, body });
  const request = parseBody(schema, body);
  return storeRecord(context, { kind, request, ...checkRequest(context, request) });
}
