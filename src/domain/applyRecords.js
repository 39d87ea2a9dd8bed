import { isActionComplete } from './actions';
import { getFaultState } from './faults';
import { applyEventToFault, createActionEvent, createFault, createFaultEvent } from './faultUpdates';
import { applyActionToLight, applyInspectionToLight } from './lightUpdates';
import { applyVoid } from './voids';

/**
 * @typedef {object} LightState
 * @property {import('@services/api/types').Light} light
 * @property {import('@services/api/types').Fault[]} faults
 */

/**
 * @typedef {object} AppliedRecord
 * @property {string} kind
 * @property {object} body The request.
 * @property {string} userId
 * @property {string} userName
 * @property {string} [syncState] Copied to the faults and events that the record changes.
 */

function replaceFaults({ light }, faults) {
  return { light: { ...light, faultState: getFaultState(faults) }, faults };
}

function applyFaultEvent(state, faultId, event) {
  const faults = state.faults.map((fault) =>
    fault.id === faultId ? applyEventToFault(fault, event) : fault,
  );
  return faults.every((fault, index) => fault === state.faults[index]) ? state : replaceFaults(state, faults);
}

function applyAction({ light, faults }, record) {
  const state = { light: applyActionToLight(light, record.body), faults };
  if (!record.body.faultId) return state;
  const event = createActionEvent(record, isActionComplete(record.body, light));
  return applyFaultEvent(state, record.body.faultId, event);
}

function applyFaultReport(state, record) {
  if (state.faults.some((fault) => fault.id === record.body.id)) return state;
  return replaceFaults(state, [...state.faults, createFault(record, state.light)]);
}

function createStatusChangeReducer(eventType) {
  return (state, record) => applyFaultEvent(state, record.body.faultId, createFaultEvent(record, eventType));
}

const REDUCERS_BY_KIND = {
  action: applyAction,
  inspection: ({ light, faults }, { body }) => ({ light: applyInspectionToLight(light, body), faults }),
  fault: applyFaultReport,
  fault_close: createStatusChangeReducer('closed'),
  fault_reopen: createStatusChangeReducer('reopened'),
  record_void: applyVoid,
  torque_exemption: ({ light, faults }, { body }) => ({
    light: { ...light, torqueNever: body.torqueNever },
    faults,
  }),
};

/**
 * Derives the state that the server reaches once it has stored `records`. Mutates nothing.
 * Idempotent, because after a lost reply `state` already reflects a record that is still queued.
 * @param {LightState} state One light and its faults.
 * @param {AppliedRecord[]} records That light's records, in creation order.
 * @returns {LightState} `state` itself when `records` is empty.
 */
export function applyRecords(state, records) {
  return records.reduce((currentState, record) => REDUCERS_BY_KIND[record.kind](currentState, record), state);
}
