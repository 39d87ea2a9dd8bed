import { object } from 'yup';

import { noteSchema } from '../notes';

/** An exemption removes a light from torque coverage, so it needs a reason. Lifting one does not. */
export function createTorqueExemptionSchema(torqueNever) {
  return object({ note: torqueNever ? noteSchema.required('reasonRequired') : noteSchema });
}
