import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { object, string } from 'yup';

import { applyRecords } from '@domain/applyRecords';
import { findEventOfRecord } from '@domain/faults';
import { MAX_NOTE_LENGTH } from '@domain/notes';

import { publishChange } from './changes';
import { RequestError, parseBody } from './errors';

const CLOCK_TOLERANCE_MS = 60_000;
const MAX_CORRECTED_AGE_MS = 7 * 24 * 3_600_000;
const IGNORED_FIELDS = ['userId', 'complete', 'syncState'];

export const textSchema = string().max(MAX_NOTE_LENGTH).default('');

/** Returns the schema of a record with `fields`. It refuses any other field. */
export function createRecordSchema(fields) {
  return object({ id: string().required(), createdAt: string().required().datetime(), ...fields }).exact();
}

/** Returns the fault event that a stored record caused, with its fault's report, or null. */
export function findFaultEventRecord(database, { faultId, record }) {
  const fault = database.faults.get(faultId);
  const event = fault && findEventOfRecord(fault, record.id);
  if (!event) return null;
  const { lightId, category, severity, description, photoKeys } = fault;
  return { ...event, faultId, lightId, category, severity, description, photoKeys };
}

function createReply(database, stored) {
  const { kind, record, lightId, faultId } = stored;
  const currentState = {
    light: database.lights.get(lightId) ?? null,
    fault: database.faults.get(faultId) ?? null,
  };
  if (kind === 'fault') return { ...currentState.fault, ...record, ...currentState };
  if (kind.startsWith('fault_')) return { ...findFaultEventRecord(database, stored), ...currentState };
  return { ...record, ...currentState };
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

/** Adds what only a server knows to the event that `record` has just caused. */
function completeLatestEvent(fault, { id: recordId, createdAt, receivedAt, isFutureDated }) {
  if (!findEventOfRecord(fault, recordId)) return fault;
  const event = fault.events.at(-1);
  const id = event.actionId ? randomUUID() : event.id;
  return { ...fault, events: fault.events.with(-1, { ...event, id, createdAt, receivedAt, isFutureDated }) };
}

export function convertToAppliedRecord({ kind, record }) {
  const { userId, userName, occurredAt } = record;
  return { kind, userId, userName, body: { ...record, createdAt: occurredAt } };
}

function deriveState(database, stored, deriveLight) {
  const { lightId, record } = stored;
  const light = database.lights.get(lightId);
  const faults = [...database.faults.values()].filter((fault) => fault.lightId === lightId);
  const state = applyRecords({ light, faults }, [convertToAppliedRecord(stored)]);

  const updatedAt = publishChange(database, light.airportId);
  database.lights.set(lightId, { ...(deriveLight?.(database, light) ?? state.light), updatedAt });
  for (const fault of state.faults) {
    if (!faults.includes(fault))
      database.faults.set(fault.id, { ...completeLatestEvent(fault, record), updatedAt });
  }
}

/**
 * Handles the upload in `context.body`. A repeated id is checked before any other rule.
 * @param {object} writer
 * @param {(context: object, request: object, occurredAt: string) => object} writer.checkRequest Throws a
 *   refusal, or returns the record's `light` (null if it has none), any `computedFields`, and a
 *   `faultId` that the request does not name.
 * @param {(database: object, light: object) => object} [writer.deriveLight] Replaces the app's own rule.
 */
export function writeRecord(context, { kind, schema, checkRequest, deriveLight }) {
  const body = Object.fromEntries(
    Object.entries(context.body).filter(([name, value]) => value !== null && !IGNORED_FIELDS.includes(name)),
  );
  const { database, user, deviceTime } = context;
  if (database.records.has(body.id)) return answerRepeatedUpload(context, { schema, body });

  const request = parseBody(schema, body);
  const times = resolveTimes(request.createdAt, deviceTime);
  const {
    light,
    computedFields,
    faultId = kind === 'fault' ? request.id : request.faultId,
  } = checkRequest(context, request, times.occurredAt);
  const record = { ...request, ...computedFields, ...times, userId: user.id, userName: user.displayName };
  const stored = { kind, lightId: light?.id ?? null, faultId, request, record, previousLight: light };
  database.records.set(request.id, stored);
  if (light) deriveState(database, stored, deriveLight);
  return { status: 201, body: createReply(database, stored) };
}
