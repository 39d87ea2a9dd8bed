import { array, boolean, number, object, string } from 'yup';

import {
  ACTION_TYPES,
  MAX_BOLT_COUNT,
  MAX_SERIAL_LENGTH,
  isActionComplete,
  isSameSerial,
  isTorqueAction,
} from '@domain/actions';
import { isValidTorque } from '@domain/torque';

import { RequestError, catchRequestError, parseBody } from '../errors';
import { requireFault } from './faults';
import { requireLight } from './lights';
import { createRecordSchema, textSchema, writeRecord } from '../records';

const MAX_BATCH_SIZE = 500;
const MAX_WRENCH_ID_LENGTH = 254;
const TORQUE_FIELDS = ['torqueNm', 'boltsChecked', 'wrenchId', 'wrenchCalibrationDueDate'];

const actionSchema = createRecordSchema({
  lightId: string().required(),
  type: string().required().oneOf(ACTION_TYPES),
  torqueNm: number().nullable().default(null),
  boltsChecked: number().integer().min(1).max(MAX_BOLT_COUNT).nullable().default(null),
  newSerial: string().trim().max(MAX_SERIAL_LENGTH).nullable().default(null),
  previousSerial: string().nullable().default(null),
  wrenchId: string().trim().max(MAX_WRENCH_ID_LENGTH).nullable().default(null),
  wrenchCalibrationDueDate: string()
    .matches(/^\d{4}-\d\d-\d\d$/)
    .nullable()
    .default(null),
  faultId: string().nullable().default(null),
  resolvesFault: boolean().default(false),
  note: textSchema,
});

const batchSchema = object({ items: array().required().max(MAX_BATCH_SIZE) });

function checkTypeRules(request, light) {
  const { type, torqueNm, newSerial, previousSerial, note } = request;
  const torqueField = TORQUE_FIELDS.find((name) => request[name]);
  if (torqueField && !isTorqueAction(request)) {
    throw new RequestError('invalid_request', `${torqueField} does not apply to type=${type}.`);
  }
  if (isTorqueAction(request) && !isValidTorque(torqueNm)) {
    throw new RequestError('invalid_torque', `torqueNm=${torqueNm} is outside (0, 500].`);
  }
  if (type === 'replace' && !newSerial) throw new RequestError('serial_required', '`newSerial` is blank.');
  if (type === 'replace' && isSameSerial(newSerial, previousSerial ?? light.serial)) {
    throw new RequestError('serial_unchanged', `newSerial=${newSerial} equals the previous serial.`);
  }
  if (type === 'repair' && !note.trim()) throw new RequestError('note_required', '`note` is blank.');
}

function checkAction(context, request) {
  const light = requireLight(context, request.lightId);
  checkTypeRules(request, light);
  if (request.faultId && requireFault(context, request.faultId).lightId !== light.id) {
    throw new RequestError(
      'fault_on_other_light',
      `faultId=${request.faultId} is not on lightId=${light.id}.`,
    );
  }
  return { light, computedFields: { complete: isActionComplete(request, light), void: null } };
}

export function createAction(context) {
  return writeRecord(context, { kind: 'action', schema: actionSchema, checkRequest: checkAction });
}

export function createActionBatch(context) {
  const items = parseBody(batchSchema, context.body).items.map((item) => {
    const { status, body } = catchRequestError(() => createAction({ ...context, body: item }));
    if (status >= 400) return { id: item.id, status, record: null, error: body };
    const { id, complete, light, fault } = body;
    return { id, status, record: { id, complete, light, fault }, error: null };
  });
  return { status: 200, body: { items } };
}
