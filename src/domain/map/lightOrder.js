import { memoizeByObject } from './memoizeByObject';
import { selectSmallest } from './selectSmallest';

/** @typedef {import('@services/api/types').Light} Light */

export const SORT_FIELDS = ['code', 'circuit', 'status'];

const NUMBER_WIDTH = 12;

function compareText(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns a key whose text order is the natural order of `text`: A2 before A10, in any letter case. */
function getNaturalSortKey(text) {
  return text.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

export function compareNaturally(first, second) {
  return compareText(getNaturalSortKey(first), getNaturalSortKey(second));
}

const getCodeSortKey = memoizeByObject((light) => getNaturalSortKey(light.code));

/**
 * Creates a function that returns lights in the natural order of their codes. It starts from its previous
 * order, so sorting again after a few lights have changed takes one pass.
 */
export function createCodeSorter() {
  let indexes = [];
  return function sortByCode(lights) {
    if (indexes.length !== lights.length) indexes = [...lights.keys()];
    const keys = lights.map(getCodeSortKey);
    indexes.sort((first, second) => compareText(keys[first], keys[second]) || first - second);
    return indexes.map((index) => lights[index]);
  };
}

/** Lists the circuits of `lights` in natural order. */
export function listCircuitIds(lights) {
  const sortKeysById = new Map();
  for (const { circuitId } of lights) {
    if (circuitId !== null && !sortKeysById.has(circuitId))
      sortKeysById.set(circuitId, getNaturalSortKey(circuitId));
  }
  return [...sortKeysById].sort((first, second) => compareText(first[1], second[1])).map(([id]) => id);
}

function sortByGroup(lights, groups, getGroup) {
  const lightsByGroup = new Map(groups.map((group) => [group, []]));
  for (const light of lights) lightsByGroup.get(getGroup(light)).push(light);
  return [...lightsByGroup.values()].flat();
}

/**
 * Sorts lights by one of SORT_FIELDS. Ties stay in code order. Ascending status puts the lights that need
 * work in `view` first, and lights without a circuit always come last.
 *
 * @param {Light[]} lightsByCode Already in code order.
 * @param {{field: string, isDescending: boolean, view: import('./views').MapView}} order
 */
export function sortLights(lightsByCode, { field, isDescending, view }) {
  const applyDirection = (items) => (isDescending ? [...items].reverse() : items);
  if (field === 'code') return applyDirection(lightsByCode);
  if (field === 'circuit') {
    const circuitIds = [...applyDirection(listCircuitIds(lightsByCode)), null];
    return sortByGroup(lightsByCode, circuitIds, (light) => light.circuitId);
  }
  const getStatus = (light) => (view.hasWarning?.(light) ? 'warning' : view.getCategory(light));
  return sortByGroup(lightsByCode, applyDirection(['warning', ...view.categories]), getStatus);
}

function compareMatches({ code: first }, { code: second }) {
  return first.length - second.length || (first < second ? -1 : 1);
}

/** Returns the first `limit` search matches, shortest code first. */
export function selectBestMatches(matches, limit) {
  return selectSmallest(matches, limit, compareMatches);
}
