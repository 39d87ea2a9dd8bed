import { memoizeByObject } from './memoizeByObject';

/** @typedef {import('@services/api/types').Light} Light */

/**
 * @typedef {object} LightFilter
 * @property {boolean} hasSearch
 * @property {boolean} hasCodes
 * @property {(lights: Light[]) => Light[]} filterLights
 * @property {Array} expression The same rule as a layer filter.
 */

/** Drops letter case and separators, so that "rcl 09l 71" needs no symbol keyboard to find RCL-09L-71. */
export function normalizeSearchText(text) {
  return text.toLowerCase().replace(/[ _./–-]+/g, '');
}

export const getSearchKey = memoizeByObject((light) =>
  normalizeSearchText(`${light.code}\n${light.circuitId ?? ''}`),
);

/**
 * @param {{searchText: string, circuitIds?: string[], codes?: string[]}} criteria Empty `circuitIds` select every
 *   circuit. `codes` must be distinct, and at least one.
 * @returns {LightFilter}
 */
export function createLightFilter({ searchText, circuitIds = [], codes }) {
  const query = normalizeSearchText(searchText.trim());
  const hasSearch = query !== '';
  const hasCircuits = circuitIds.length > 0;
  const codeSet = codes && new Set(codes);

  function filterLights(lights) {
    let matches = codeSet ? lights.filter((light) => codeSet.has(light.code)) : lights;
    if (hasCircuits) matches = matches.filter((light) => circuitIds.includes(light.circuitId));
    return hasSearch ? matches.filter((light) => getSearchKey(light).includes(query)) : matches;
  }

  const expression = ['all', ['has', 'code']];
  if (codes) expression.push(['match', ['get', 'code'], codes, true, false]);
  if (hasSearch) expression.push(['in', query, ['get', 'searchKey']]);
  if (hasCircuits) expression.push(['any', ...circuitIds.map((id) => ['==', ['get', 'circuitId'], id])]);

  return { hasSearch, hasCodes: Boolean(codes), filterLights, expression };
}

export const NO_FILTER = createLightFilter({ searchText: '' });
