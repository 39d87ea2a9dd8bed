import { randomUUID } from 'node:crypto';

import { string } from 'yup';

import { FAULT_CATEGORIES, FAULT_SEVERITIES, getNextFaultStatus } from '@domain/faults';

import { canAccessAirport, requireAirport } from './airports';
import { requireSupervisor } from './auth';
import { createFeedPage, listFeedRows } from '../changes';
import { RequestError } from '../errors';
import { requireLight } from './lights';
import { checkRecordWithPhotos, photoKeysSchema } from './photos';
import { createRecordSchema, textSchema, writeRecord } from '../records';

const faultSchema = createRecordSchema({
  lightId: string().required(),
  category: string().required().oneOf(FAULT_CATEGORIES),
  severity: string().required().oneOf(FAULT_SEVERITIES),
  description: textSchema,
  photoKeys: photoKeysSchema,
});

const statusChangeSchema = createRecordSchema({ faultId: string().required(), note: textSchema });

/** Returns the fault, or throws 404 when it is unknown or another organisation's. */
export function requireFault(context, faultId) {
  const fault = context.database.faults.get(faultId);
  if (!canAccessAirport(context, context.database.lights.get(fault?.lightId)?.airportId)) {
    throw new RequestError('fault_not_found', `No fault with id=${faultId}.`);
  }
  return fault;
}

export function getFaultFeed(context, airportId) {
  requireAirport(context, airportId);
  const airportFaults = listFeedRows(context.database, airportId).faults;
  return { status: 200, body: createFeedPage(context, airportFaults) };
}

export function reportFault(context) {
  return writeRecord(context, { kind: 'fault', schema: faultSchema, checkRequest: checkRecordWithPhotos });
}

function checkTransition(fault, event) {
  if (getNextFaultStatus(fault, event) !== null) return;
  const { status } = fault;
  const detail = `Event type=${event.type} at ${event.occurredAt} does not apply to status=${status}.`;
  const message = `This fault is ${status.replace('_', ' ')}. Only a resolved fault can be ${event.type}.`;
  throw new RequestError(
    'invalid_transition',
    detail,
    status === 'resolved' ? { status } : { status, message },
  );
}

function changeFaultStatus(context, { faultId, kind, type }) {
  function checkRequest(_context, _request, occurredAt) {
    const fault = requireFault(context, faultId);
    if (type === 'closed') requireSupervisor(context);
    checkTransition(fault, { type, occurredAt });
    return { light: requireLight(context, fault.lightId) };
  }
  const body = { id: randomUUID(), createdAt: new Date().toISOString(), ...context.body, faultId };
  return writeRecord({ ...context, body }, { kind, schema: statusChangeSchema, checkRequest });
}

export function closeFault(context, faultId) {
  return changeFaultStatus(context, { faultId, kind: 'fault_close', type: 'closed' });
}

export function reopenFault(context, faultId) {
  return changeFaultStatus(context, { faultId, kind: 'fault_reopen', type: 'reopened' });
}
