import { number, object, string } from 'yup';

import { noteSchema } from './notes';
import { isValidTorque } from './torque';
import { convertToNm, parseDecimal } from './units';

/** @typedef {{type: string, torque: string, boltsChecked: number, note: string}} ActionFormValues */
/** @typedef {{light: import('@services/api/types').Light, torqueUnit: string}} ActionFormContext */

/** Returns the N·m value of `text` typed in `torqueUnit`, or null when it cannot be recorded. */
export function parseTorque(text, torqueUnit) {
  const value = parseDecimal(text);
  if (value === null) return null;
  const torqueNm = convertToNm(value, torqueUnit);
  return isValidTorque(torqueNm) ? torqueNm : null;
}

/**
 * The torque is evidence, so it is never prefilled. Nor is a bolt count that the register lacks.
 * @returns {ActionFormValues}
 */
export function getInitialActionValues(light) {
  return { type: 'torque', torque: '', boltsChecked: light.boltCount ?? 0, note: '' };
}

/**
 * Returns the yup schema of the form. Its error messages are keys of `records:validation`.
 * @param {ActionFormContext} context
 */
export function createActionSchema({ torqueUnit }) {
  return object({
    torque: string()
      .trim()
      .required('torqueRequired')
      .test('torque', (text, { createError }) => {
        if (!text || parseTorque(text, torqueUnit) !== null) return true;
        return createError({
          message: parseDecimal(text) === null ? 'torqueNotNumber' : 'torqueOutOfBounds',
        });
      }),
    boltsChecked: number().min(1, 'boltsRequired'),
    note: noteSchema,
  });
}

/**
 * Returns the request body, without `id` and `createdAt`. `torqueNm` is null while its text is invalid.
 * @param {ActionFormValues} values
 * @param {ActionFormContext} context
 */
export function createActionBody(values, { light, torqueUnit }) {
  return {
    lightId: light.id,
    type: values.type,
    torqueNm: parseTorque(values.torque, torqueUnit),
    boltsChecked: values.boltsChecked,
    note: values.note.trim(),
  };
}
