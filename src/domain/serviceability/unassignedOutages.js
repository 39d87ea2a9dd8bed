import { getDesignatorKey, parseDirections } from './designators';
import { APPROACH_SYSTEMS } from './objectives';

// Each comparison is null where the register does not say.

function matchesSystem({ lightingSystem }, { system }) {
  if (lightingSystem === null) return null;
  return system === 'approach' ? APPROACH_SYSTEMS.includes(lightingSystem) : lightingSystem === system;
}

function matchesDesignator({ surfaceDesignator }, { designator, operation }) {
  if (surfaceDesignator === null) return null;
  if (operation === null) return getDesignatorKey(surfaceDesignator) === getDesignatorKey(designator);
  const directions = parseDirections(surfaceDesignator);
  return directions.length === 0 ? null : directions.includes(designator);
}

function sharesLine(light, lights) {
  return ['lightRowId', 'barretteId'].some(
    (field) => light[field] !== null && lights.some((other) => other[field] === light[field]),
  );
}

/** Whether `light`, which lacks a system or a usable designator, may be one of the lights of `element`. */
export function mayBelongToElement(light, element) {
  const matches = [matchesSystem(light, element), matchesDesignator(light, element)];
  return !matches.includes(false) && (matches.includes(true) || sharesLine(light, element.lights));
}
