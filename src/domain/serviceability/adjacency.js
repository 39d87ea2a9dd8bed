import { memoizeByObject } from '../map/memoizeByObject';

/** @typedef {import('@services/api/types').Light} Light */

const ROW = { idField: 'lightRowId', indexField: 'lightRowIndex' };
const BARRETTE = { idField: 'barretteId', indexField: 'barretteIndex' };

function hasOrder(light, { idField, indexField }) {
  return light[idField] !== null && light[indexField] !== null;
}

function isWithinBarrette([first, second]) {
  return first.barretteId !== null && first.barretteId === second.barretteId;
}

/** Looks for a light in between, not for a difference of 1, because a register may be numbered 10, 20, 30. */
function areConsecutive(indexes, lower, upper) {
  if (upper - lower <= 1) return true;
  return !indexes.includes(lower + 1) && !indexes.some((index) => index > lower && index < upper);
}

/** Several lights may share an index, as a barrette's do in some registers. Their own order is the barrette's. */
function findPairsInLine({ indexes, outLights }, indexField) {
  outLights.sort((first, second) => first[indexField] - second[indexField]);
  const pairs = [];
  outLights.forEach((first, position) => {
    for (let next = position + 1; next < outLights.length; next += 1) {
      const pair = [first, outLights[next]];
      const [lower, upper] = pair.map((light) => light[indexField]);
      if (!areConsecutive(indexes, lower, upper)) break;
      const isAcrossBarrette =
        lower === upper && isWithinBarrette(pair) && first.barretteIndex !== pair[1].barretteIndex;
      if (!isAcrossBarrette) pairs.push(pair);
    }
  });
  return pairs;
}

function findPairsAlong({ lights, outLights }, order) {
  const { idField, indexField } = order;
  const linesById = new Map();
  for (const light of outLights.filter((outLight) => hasOrder(outLight, order))) {
    if (!linesById.has(light[idField])) linesById.set(light[idField], { indexes: [], outLights: [] });
    linesById.get(light[idField]).outLights.push(light);
  }
  const lines = [...linesById.values()].filter((line) => line.outLights.length > 1);
  if (lines.length === 0) return [];
  for (const light of lights) {
    if (light[indexField] !== null) linesById.get(light[idField])?.indexes.push(light[indexField]);
  }
  return lines.flatMap((line) => findPairsInLine(line, indexField));
}

// Several operations assess the same group.
const findRowPairs = memoizeByObject((group) => findPairsAlong(group, ROW));
const findBarrettePairs = memoizeByObject((group) => findPairsAlong(group, BARRETTE));

function hasOnlySingleLightRows(lights) {
  const rowIds = new Set();
  return (
    lights.length > 1 &&
    lights.every(
      ({ lightRowId }) => lightRowId === null || (!rowIds.has(lightRowId) && rowIds.add(lightRowId)),
    )
  );
}

/** A barrette's order places a light only if some light of that barrette is in a row, or it is the only one. */
const findLightsWithoutOrder = memoizeByObject((lights) => {
  const lightsWithoutRow = hasOnlySingleLightRows(lights)
    ? lights
    : lights.filter((light) => light.lightRowId === null || light.lightRowIndex === null);
  if (lightsWithoutRow.length === 0) return [];
  const rowlessLights = new Set(lightsWithoutRow);
  const placedBarretteIds = new Set(
    lights.filter((light) => !rowlessLights.has(light)).map((light) => light.barretteId),
  );
  const isOneBarrette = lights.every((light) => light.barretteId === lights[0].barretteId);
  return lightsWithoutRow.filter(
    (light) => !hasOrder(light, BARRETTE) || !(isOneBarrette || placedBarretteIds.has(light.barretteId)),
  );
});

/**
 * Returns the unserviceable lights that are consecutive in a row or barrette where `adjacency` forbids it.
 * @param {{lights: Light[], outLights: Light[]}} group
 * @returns {[Light, Light][]} In the order of each row.
 */
export function findForbiddenPairs(group, adjacency) {
  if (adjacency === 'unrestricted') return [];
  const rowPairs = findRowPairs(group);
  if (adjacency === 'within_barrette') return rowPairs.filter((pair) => !isWithinBarrette(pair));
  const isRowPair = (pair) => rowPairs.some((rowPair) => pair.every((light) => rowPair.includes(light)));
  return [...rowPairs, ...findBarrettePairs(group).filter((pair) => !isRowPair(pair))];
}

/** Returns the lights whose neighbours the register does not give, as far as `adjacency` needs them. */
export function findUnorderedLights(lights, adjacency) {
  return adjacency === 'unrestricted' ? [] : findLightsWithoutOrder(lights);
}
