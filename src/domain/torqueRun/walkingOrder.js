import { linkChains } from './linkChains';

/** @typedef {import('@services/api/types').Light} Light */

function hasRowOrder(light) {
  return light.lightRowId !== null && light.lightRowIndex !== null;
}

/** Row and barrette ids need only be unique within one system of one runway or taxiway. */
function qualifyId({ surfaceDesignator, lightingSystem }, id) {
  return `${surfaceDesignator}\n${lightingSystem}\n${id}`;
}

/** A barrette lies across several rows. All of its lights join the first, so that it is finished in one stop. */
function mapBarrettesToRows(lights) {
  const rowIdsByBarrette = new Map();
  for (const light of lights) {
    if (light.barretteId === null || !hasRowOrder(light)) continue;
    const key = qualifyId(light, light.barretteId);
    const rowId = rowIdsByBarrette.get(key);
    if (rowId === undefined || light.lightRowId < rowId) rowIdsByBarrette.set(key, light.lightRowId);
  }
  return rowIdsByBarrette;
}

function getChainKey(light, rowIdsByBarrette) {
  const barretteKey = light.barretteId === null ? null : qualifyId(light, light.barretteId);
  if (!hasRowOrder(light)) return barretteKey ?? light.id;
  return `row\n${qualifyId(light, rowIdsByBarrette.get(barretteKey) ?? light.lightRowId)}`;
}

function compareRegisterOrder(first, second) {
  return first.lightRowIndex - second.lightRowIndex || first.barretteIndex - second.barretteIndex;
}

/**
 * Orders `lights` along the register's rows and barrettes, and by proximity between them or without them.
 * `seriesPos` plays no part: neighbours on the ground are on different circuits.
 *
 * @param {Light[]} lights
 * @param {Light[]} airportLights Every light, since `lights` may hold only part of a barrette.
 */
export function sortInWalkingOrder(lights, airportLights) {
  const rowIdsByBarrette = mapBarrettesToRows(airportLights);
  const chainsByKey = new Map();
  for (const light of lights) {
    const key = getChainKey(light, rowIdsByBarrette);
    if (!chainsByKey.has(key)) chainsByKey.set(key, []);
    chainsByKey.get(key).push(light);
  }
  return linkChains([...chainsByKey.values()].map((chain) => chain.sort(compareRegisterOrder)));
}
