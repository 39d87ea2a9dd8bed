import { isTorqueInRange } from './torque';

export const ACTION_TYPES = ['replace', 'repair', 'torque', 'retorque'];
export const MAX_BOLT_COUNT = 99;
export const MAX_SERIAL_LENGTH = 100;

/** Returns whether `action` is a torque or a retorque. */
export function isTorqueAction(action) {
  return action.type === 'torque' || action.type === 'retorque';
}

/** Returns the `complete` flag that the server gives `action`: false only for a torque out of range. */
export function isActionComplete(action, light) {
  return !isTorqueAction(action) || isTorqueInRange(action.torqueNm, light.requiredTorqueNm);
}

/** Returns whether a torque `action` covered fewer bolts than `light` has. */
export function hasUncheckedBolts(action, light) {
  return light.boltCount !== null && action.boltsChecked !== null && action.boltsChecked < light.boltCount;
}

/** Compares serial numbers without outer spaces or letter case. `previousSerial` may be null. */
export function isSameSerial(newSerial, previousSerial) {
  return newSerial.trim().toLowerCase() === previousSerial?.trim().toLowerCase();
}
