import { object, string } from 'yup';

import { noteSchema } from '../notes';

/** Messages are keys of `records:validation`. */
export const faultSchema = object({
  category: string().required('categoryRequired'),
  description: noteSchema.when('category', {
    is: 'other',
    then: (schema) => schema.required('descriptionRequired'),
  }),
});

/** Takes what is already known: an edited request, or the route's parameters. */
export function getInitialFaultValues({
  category = null,
  severity = 'medium',
  description = '',
  photoKeys = [],
}) {
  return { category, severity, description, photoKeys };
}

/** Returns the request body, without `id` and `createdAt`. */
export function createFaultBody({ category, severity, description, photoKeys }, light) {
  return { lightId: light.id, category, severity, description: description.trim(), photoKeys };
}
