import { isSameSerial } from './actions';
import { normalizeSearchText } from './map/lightFilter';

const FIELD_SEPARATORS = /[\s:;,|=?&#/]+/;
// Shorter fields of a label, such as "1" or "SN", would match unrelated lights.
const MIN_FIELD_LENGTH = 4;

/**
 * Finds the lights whose code or serial number a tag holds. A match is inexact, and only a suggestion,
 * when its separators differ or it is one field of a longer label or address.
 *
 * @returns {{lights: import('@services/api/types').Light[], isExact: boolean}}
 */
export function findLightsByTag(lights, text) {
  const findLights = (matchesValue) =>
    lights.filter(({ code, serial }) => matchesValue(code) || (serial && matchesValue(serial)));

  const exactMatches = findLights((value) => isSameSerial(text, value));
  if (exactMatches.length > 0) return { lights: exactMatches, isExact: true };

  const fields = text.split(FIELD_SEPARATORS).filter((field) => field.length >= MIN_FIELD_LENGTH);
  const keys = new Set([text.trim(), ...fields].map(normalizeSearchText));
  return { lights: findLights((value) => keys.has(normalizeSearchText(value))), isExact: false };
}
