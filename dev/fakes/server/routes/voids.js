import { string } from 'yup';

import { applyRecords } from '@domain/applyRecords';
import { VOIDABLE_KINDS } from '@domain/voids';

import { requireSupervisor } from './auth';
import { RequestError } from '../errors';
import { convertToAppliedRecord, createRecordSchema, textSchema, writeRecord } from '../records';

const DERIVED_FIELDS = [
  'serial',
  'lastReplacedAt',
  'lastInspectedAt',
  'lastTorqueAt',
  'lastTorqueNm',
  'lastTorqueAttemptAt',
  'torqueWarning',
];

const schema = createRecordSchema({
  recordKind: string().required().oneOf(VOIDABLE_KINDS),
  recordId: string().required(),
  reason: textSchema,
});

function checkVoid(context, { id, recordKind, recordId, reason }, occurredAt) {
  const { database, user } = context;
  const stored = database.records.get(recordId);
  const light = stored?.kind === recordKind && database.lights.get(stored.lightId);
  if (
    !light ||
    database.orgIdsByTenantId.get(database.airports.get(light.airportId).tenantId) !== user.orgId
  ) {
    throw new RequestError('record_not_found', `No ${recordKind} has id=${recordId}.`);
  }
  requireSupervisor(context);
  if (!reason.trim()) throw new RequestError('reason_required', '`reason` is blank.');
  if (stored.record.void) throw new RequestError('already_voided', `recordId=${recordId} has a void.`);
  stored.record.void = { id, reason, userName: user.displayName, occurredAt };
  return {
    light,
    faultId: stored.faultId,
    computedFields: { lightId: light.id, voidedRecord: stored.record },
  };
}

/** Replays the light's remaining records on the state that it had before its first one. */
function deriveLight(database, light) {
  const records = [...database.records.values()].filter(
    ({ kind, lightId }) => lightId === light.id && VOIDABLE_KINDS.includes(kind),
  );
  const initialFields = Object.fromEntries(
    DERIVED_FIELDS.map((name) => [name, records[0].previousLight[name]]),
  );
  const remainingRecords = records.filter(({ record }) => !record.void).map(convertToAppliedRecord);
  return applyRecords({ light: { ...light, ...initialFields }, faults: [] }, remainingRecords).light;
}

export function createRecordVoid(context) {
  return writeRecord(context, { kind: 'record_void', schema, checkRequest: checkVoid, deriveLight });
}
