import { memoizeByObject } from './memoizeByObject';

/** @typedef {import('@services/api/types').Light} Light */

/**
 * @typedef {object} LightFilter
 * @property {boolean} hasSearch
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
 * @param {{searchText: string, circuitIds: string[]}} criteria Empty `circuitIds` select every circuit.
 * @returns {LightFilter}
 */
export function createLightFilter({ searchText, circuitIds }) {
  const query = normalizeSearchText(searchText.trim());
  const hasSearch = query !== '';
  const hasCircuits = circuitIds.length > 0;

  function filterLights(lights) {
    const onCircuits = hasCircuits ? lights.filter((light) => circuitIds.includes(light.circuitId)) : lights;
    return hasSearch ? onCircuits.filter((light) => getSearchKey(light).includes(query)) : onCircuits;
  }

  const expression = ['all', ['has', 'code']];
  if (hasSearch) expression.push(['in', query, ['get', 'searchKey']]);
  if (hasCircuits) expression.push(['any', ...circuitIds.map((id) => ['==', ['get', 'circuitId'], id])]);

  return { hasSearch, filterLights, expression };
}

export const NO_FILTER = createLightFilter({ searchText: '', circuitIds: [] });
