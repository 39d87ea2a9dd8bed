import { array, number, object, string } from 'yup';

import { ACTION_TYPES, MAX_BOLT_COUNT, isActionComplete } from '@domain/actions';
import { noteSchema } from '@domain/notes';
import { isValidTorque } from '@domain/torque';

import { RequestError, catchRequestError, parseBody } from './errors';
import { requireLight } from './lights';
import { createRecordSchema, writeRecord } from './records';

const MAX_BATCH_SIZE = 500;

const actionSchema = createRecordSchema({
  lightId: string().required(),
  type: string().required().oneOf(ACTION_TYPES),
  torqueNm: number().nullable().default(null),
  boltsChecked: number().integer().min(1).max(MAX_BOLT_COUNT).nullable().default(null),
  note: noteSchema.default(''),
});

const batchSchema = object({ items: array().required().max(MAX_BATCH_SIZE) });

function checkAction(context, request) {
  const light = requireLight(context, request.lightId);
  if (!isValidTorque(request.torqueNm)) {
    throw new RequestError('invalid_torque', `torqueNm=${request.torqueNm} is outside (0, 500].`);
  }
  return { light, computedFields: { complete: isActionComplete(request, light) } };
}

export function createAction(context) {
  return writeRecord(context, { kind: 'action', schema: actionSchema, checkRequest: checkAction });
}

export function createActionBatch(context) {
  const items = parseBody(batchSchema, context.body).items.map((item) => {
    const { status, body } = catchRequestError(() => createAction({ ...context, body: item }));
    const isAccepted = status < 400;
    return { id: item.id, status, record: isAccepted ? body : null, error: isAccepted ? null : body };
  });
  return { status: 200, body: { items } };
}
