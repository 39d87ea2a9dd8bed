import { boolean, string } from 'yup';

import { requireSupervisor } from './auth';
import { requireLight } from './lights';
import { createRecordSchema, textSchema, writeRecord } from '../records';

const schema = createRecordSchema({
  lightId: string().required(),
  torqueNever: boolean().required(),
  note: textSchema,
});

export function createTorqueExemption(context, lightId) {
  const light = requireLight(context, lightId);
  requireSupervisor(context);
  const body = { ...context.body, lightId };
  return writeRecord(
    { ...context, body },
    { kind: 'torque_exemption', schema, checkRequest: () => ({ light }) },
  );
}
