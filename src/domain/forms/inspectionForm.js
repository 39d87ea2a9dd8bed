import { object, string } from 'yup';

import { INSPECTION_ITEMS } from '../inspections';
import { noteSchema } from '../notes';

function fillChecklist(value) {
  return Object.fromEntries(INSPECTION_ITEMS.map((item) => [item, value]));
}

/** Messages are keys of `records:validation`. */
export const inspectionSchema = object({
  items: object(fillChecklist(string().required('resultRequired'))),
  note: noteSchema,
});

/** Returns the values of an edited request, or without one a checklist with no result. */
export function getInitialInspectionValues({ items = fillChecklist(null), note = '', photoKeys = [] } = {}) {
  return { items, note, photoKeys };
}

/** Returns the request body, without `id` and `createdAt`. */
export function createInspectionBody({ items, note, photoKeys }, light) {
  return { lightId: light.id, items, note: note.trim(), photoKeys };
}
