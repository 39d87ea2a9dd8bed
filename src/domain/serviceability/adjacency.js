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

function findPairsInLine({ indexes, outLights }, indexField) {
  outLights.sort((first, second) => first[indexField] - second[indexField]);
  return outLights
    .slice(1)
    .map((light, position) => [outLights[position], light])
    .filter(([first, second]) => areConsecutive(indexes, first[indexField], second[indexField]));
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
const findLightsWithoutRow = memoizeByObject((lights) =>
  lights.filter((light) => light.lightRowId === null || light.lightRowIndex === null),
);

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
  if (adjacency === 'unrestricted') return [];
  const lightsWithoutRow = findLightsWithoutRow(lights);
  // Barrettes alone say nothing of the order from one barrette to the next.
  const lacksRows =
    lightsWithoutRow.length === lights.length &&
    lights.some((light) => light.barretteId !== lights[0].barretteId);
  return lacksRows ? lights : lightsWithoutRow.filter((light) => !hasOrder(light, BARRETTE));
}
