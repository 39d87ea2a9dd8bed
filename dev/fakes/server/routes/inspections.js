import { string } from 'yup';

import { inspectionSchema } from '@domain/forms/inspectionForm';

import { checkRecordWithPhotos, photoKeysSchema } from './photos';
import { createRecordSchema, textSchema, writeRecord } from '../records';

const schema = createRecordSchema({
  lightId: string().required(),
  items: inspectionSchema.fields.items,
  note: textSchema,
  photoKeys: photoKeysSchema,
});

function checkInspection(context, request) {
  return { ...checkRecordWithPhotos(context, request), computedFields: { void: null } };
}

export function createInspection(context) {
  return writeRecord(context, { kind: 'inspection', schema, checkRequest: checkInspection });
}
