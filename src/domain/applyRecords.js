import { hasUncheckedBolts, isActionComplete } from './actions';

/** @typedef {{light: import('@services/api/types').Light, faults: object[]}} LightState */

/** Ties go to the record that is applied later. */
function isLatest(timestamp, latestTimestamp) {
  return latestTimestamp === null || timestamp >= latestTimestamp;
}

function getTorqueWarning(action, light) {
  if (!isLatest(action.createdAt, light.lastReplacedAt)) return 'unit_replaced';
  if (!isActionComplete(action, light)) return 'out_of_range';
  return hasUncheckedBolts(action, light) ? 'bolts_unchecked' : null;
}

function applyTorque(light, action) {
  const updatedLight = { ...light };
  if (isLatest(action.createdAt, light.lastTorqueAttemptAt)) {
    updatedLight.lastTorqueAttemptAt = action.createdAt;
    updatedLight.torqueWarning = getTorqueWarning(action, light);
  }
  if (isActionComplete(action, light) && isLatest(action.createdAt, light.lastTorqueAt)) {
    updatedLight.lastTorqueAt = action.createdAt;
    updatedLight.lastTorqueNm = action.torqueNm;
  }
  return updatedLight;
}

function applyAction(state, record) {
  return { ...state, light: applyTorque(state.light, record.body) };
}

const REDUCERS_BY_KIND = { action: applyAction };

/**
 * Derives the state that the server reaches once it has stored `records`. Mutates nothing.
 * Idempotent, because after a lost reply `state` already reflects a record that is still queued.
 * @param {LightState} state One light and its faults.
 * @param {{kind: string, body: object}[]} records That light's records, in creation order.
 * @returns {LightState} `state` itself when `records` is empty.
 */
export function applyRecords(state, records) {
  return records.reduce((currentState, record) => REDUCERS_BY_KIND[record.kind](currentState, record), state);
}
