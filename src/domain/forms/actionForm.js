import { lazy, number, object, string } from 'yup';

import { MAX_SERIAL_LENGTH, isSameSerial, isTorqueAction } from '../actions';
import { noteSchema } from '../notes';
import { isValidTorque } from '../torque';
import { convertToNm, formatTorqueInput, parseDecimal } from '../units';

/**
 * @typedef {object} ActionFormContext
 * @property {import('@services/api/types').Light} light With the queue applied, `editedBody` included.
 * @property {import('@services/api/types').Fault[]} faults The light's faults.
 * @property {import('../units').TorqueUnit} torqueUnit
 * @property {object} [editedBody] The request of the queued record that the form edits.
 * @property {object[]} [laterBodies] The light's requests that were queued after `editedBody`.
 */

/** Returns the N·m value of `text` typed in `torqueUnit`, or null when it cannot be recorded. */
export function parseTorque(text, torqueUnit) {
  const value = parseDecimal(text);
  if (value === null) return null;
  const torqueNm = convertToNm(value, torqueUnit);
  return isValidTorque(torqueNm) ? torqueNm : null;
}

/** Returns the serial of the unit that a replace removes: the light's, before the edited record applied. */
function getPreviousSerial({ light, editedBody, laterBodies = [] }) {
  const nextReplace = [editedBody, ...laterBodies].find((body) => body?.type === 'replace');
  return nextReplace ? nextReplace.previousSerial : light.serial;
}

function suggestActionType(fault) {
  if (!fault) return 'torque';
  return fault.category === 'loose' ? 'retorque' : 'repair';
}

/**
 * A new form prefills no evidence: neither the torque, nor a bolt count that the register lacks.
 * @param {ActionFormContext} context
 * @param {string} [faultId] The fault from which the form was opened.
 */
export function getInitialActionValues({ light, faults, torqueUnit, editedBody = {} }, faultId) {
  return {
    type: editedBody.type ?? suggestActionType(faults.find((fault) => fault.id === faultId)),
    torque: editedBody.torqueNm ? formatTorqueInput(editedBody.torqueNm, torqueUnit) : '',
    torqueUnit,
    boltsChecked: editedBody.boltsChecked ?? light.boltCount ?? 0,
    newSerial: editedBody.newSerial ?? '',
    faultId: editedBody.faultId ?? faultId ?? null,
    resolvesFault: editedBody.resolvesFault ?? false,
    note: editedBody.note ?? '',
  };
}

/** Returns `draft` with its torque converted to `torqueUnit`, which may have changed since it was typed. */
export function convertActionDraft(draft, torqueUnit) {
  if (draft === null || draft.torqueUnit === torqueUnit) return draft;
  const torqueNm = parseTorque(draft.torque, draft.torqueUnit);
  return { ...draft, torqueUnit, torque: torqueNm === null ? '' : formatTorqueInput(torqueNm, torqueUnit) };
}

function createTorqueSchema(torqueUnit) {
  return string()
    .trim()
    .required('torqueRequired')
    .test('torque', (text, { createError }) => {
      if (!text || parseTorque(text, torqueUnit) !== null) return true;
      return createError({ message: parseDecimal(text) === null ? 'torqueNotNumber' : 'torqueOutOfBounds' });
    });
}

export function createTorqueActionSchema(torqueUnit) {
  return object({
    torque: createTorqueSchema(torqueUnit),
    boltsChecked: number().min(1, 'boltsRequired'),
    note: noteSchema,
  });
}

function createSerialSchema(context) {
  return string()
    .trim()
    .required('serialRequired')
    .max(MAX_SERIAL_LENGTH, 'serialTooLong')
    .test(
      'serial',
      'serialUnchanged',
      (serial) => !serial || !isSameSerial(serial, getPreviousSerial(context)),
    );
}

/**
 * Returns the yup schema of the fields that the selected type shows. Messages are keys of `records:validation`.
 * @param {ActionFormContext} context
 */
export function createActionSchema(context) {
  return lazy(({ type }) => {
    if (type === 'replace') return object({ newSerial: createSerialSchema(context), note: noteSchema });
    if (type === 'repair') return object({ note: noteSchema.required('repairNoteRequired') });
    return createTorqueActionSchema(context.torqueUnit);
  });
}

/**
 * Returns the request body, without `id` and `createdAt`. `torqueNm` is null while its text is invalid.
 * @param {ActionFormContext} context
 */
export function createActionBody(values, context) {
  const isTorque = isTorqueAction(values);
  const isReplace = values.type === 'replace';
  // A draft may name an unsent fault that was discarded since.
  const isLinked = context.faults.some((fault) => fault.id === values.faultId);
  return {
    lightId: context.light.id,
    type: values.type,
    torqueNm: isTorque ? parseTorque(values.torque, context.torqueUnit) : null,
    boltsChecked: isTorque ? values.boltsChecked : null,
    newSerial: isReplace ? values.newSerial.trim() : null,
    previousSerial: isReplace ? getPreviousSerial(context) : null,
    faultId: isLinked ? values.faultId : null,
    resolvesFault: isLinked && values.resolvesFault,
    note: values.note.trim(),
  };
}
