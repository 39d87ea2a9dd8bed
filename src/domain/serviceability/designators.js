const RUNWAY_PATTERN = /^(?:RWY|RUNWAY)?(\d{1,2}[LCR]?)(?:[/–-](\d{1,2}[LCR]?))?$/;

function normalizeText(designator) {
  return designator.toUpperCase().replace(/\s/g, '');
}

/** Returns ["09L", "27R"] for "09L/27R" or "Rwy 9L-27R", and nothing for what is not a runway. */
export function parseDirections(designator) {
  const [, ...directions] = normalizeText(designator).match(RUNWAY_PATTERN) ?? [];
  return directions.filter(Boolean).map((direction) => direction.replace(/^\d(?!\d)/, '0$&'));
}

/** Returns the same key for every spelling of one designator. */
export function getDesignatorKey(designator) {
  return parseDirections(designator).join('/') || normalizeText(designator);
}
