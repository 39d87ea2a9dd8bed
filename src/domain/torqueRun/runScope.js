import { compareNaturally } from '../map/lightOrder';

/** @typedef {{surfaceDesignator: string | null, lightingSystem: string | null}} RunScope Null means any. */

export const FULL_SCOPE = { surfaceDesignator: null, lightingSystem: null };

/** @param {RunScope} scope */
export function filterByScope(lights, { surfaceDesignator, lightingSystem }) {
  return lights.filter(
    (light) =>
      (surfaceDesignator === null || light.surfaceDesignator === surfaceDesignator) &&
      (lightingSystem === null || light.lightingSystem === lightingSystem),
  );
}

/** Returns `[value, lightCount]` for each value of `field` among `lights`, in natural order. */
export function countByField(lights, field) {
  const counts = new Map();
  for (const { [field]: value } of lights) {
    if (value !== null) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts].sort(([first], [second]) => compareNaturally(first, second));
}
