/** @typedef {import('@services/api/types').Light} Light */

export const MAX_TORQUE_NM = 500;
export const TORQUE_TOLERANCE_PERCENT = 10;

const MILLI_PER_UNIT = 1000;

/** Torques are compared as integers, because 21 * 0.9 is greater than 18.9 in floating point. */
function scaleToInteger(torqueNm) {
  return Math.round(torqueNm * MILLI_PER_UNIT);
}

/** Returns whether `torqueNm` can be recorded at all, in range or not. */
export function isValidTorque(torqueNm) {
  return torqueNm > 0 && torqueNm <= MAX_TORQUE_NM;
}

/**
 * @param {number | null} requiredTorqueNm
 * @returns {{minNm: number, maxNm: number} | null} The inclusive range, or null without a required torque.
 */
export function getTorqueRange(requiredTorqueNm) {
  if (requiredTorqueNm === null) return null;
  const required = scaleToInteger(requiredTorqueNm);
  return {
    minNm: (required * (100 - TORQUE_TOLERANCE_PERCENT)) / (100 * MILLI_PER_UNIT),
    maxNm: (required * (100 + TORQUE_TOLERANCE_PERCENT)) / (100 * MILLI_PER_UNIT),
  };
}

/** Returns whether `torqueNm` is within tolerance. Every value is when `requiredTorqueNm` is null. */
export function isTorqueInRange(torqueNm, requiredTorqueNm) {
  if (requiredTorqueNm === null) return true;
  const required = scaleToInteger(requiredTorqueNm);
  return Math.abs(scaleToInteger(torqueNm) - required) * 100 <= required * TORQUE_TOLERANCE_PERCENT;
}

/**
 * @param {Light} light
 * @param {string} sinceIso A timestamp in `toISOString` format, which sorts as text.
 * @returns {'torqued' | 'due' | 'never'}
 */
export function getTorqueStatus(light, sinceIso) {
  if (light.torqueNever) return 'never';
  return light.lastTorqueAt !== null && light.lastTorqueAt >= sinceIso ? 'torqued' : 'due';
}
