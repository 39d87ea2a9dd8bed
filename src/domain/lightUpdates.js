import { hasUncheckedBolts, isActionComplete, isTorqueAction } from './actions';
import { isLatest } from './timestamps';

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

function applyReplace(light, { createdAt, newSerial }) {
  if (!isLatest(createdAt, light.lastReplacedAt)) return light;
  const followsTorque = light.lastTorqueAttemptAt !== null && light.lastTorqueAttemptAt < createdAt;
  const torqueWarning = followsTorque ? 'unit_replaced' : light.torqueWarning;
  return { ...light, serial: newSerial, lastReplacedAt: createdAt, torqueWarning };
}

/** Returns `light` after `action`. The newest action sets each field, in whatever order they are applied. */
export function applyActionToLight(light, action) {
  if (isTorqueAction(action)) return applyTorque(light, action);
  return action.type === 'replace' ? applyReplace(light, action) : light;
}

export function applyInspectionToLight(light, { createdAt }) {
  return isLatest(createdAt, light.lastInspectedAt) ? { ...light, lastInspectedAt: createdAt } : light;
}
