import { createCodeSorter } from '../map/lightOrder';

/**
 * @typedef {object} Repair
 * @property {import('@services/api/types').Light} light
 * @property {{element: import('./assessElement').Element, repairCount: number}[]} objectives `repairCount` is how
 *   many of the listed lights restore that element: 1 when this light does so alone. Lowest first.
 */

function findSingleRepairs({ outLights, adjacentPairs, spareCount }) {
  if (spareCount < -1) return [];
  if (adjacentPairs.length === 0) return outLights;
  return adjacentPairs[0].filter(
    (light) =>
      adjacentPairs.every((pair) => pair.includes(light)) && (spareCount !== -1 || outLights.includes(light)),
  );
}

/** Along a row, repairing the second light of each remaining pair separates all pairs with the fewest repairs. */
function findRepairSet({ outLights, adjacentPairs, spareCount }) {
  const repairs = new Set();
  for (const [first, second] of adjacentPairs) {
    if (!repairs.has(first)) repairs.add(second);
  }
  const remainingLights = outLights.filter((light) => !repairs.has(light));
  const allowedOutCount = outLights.length + (spareCount ?? 0);
  return [...repairs, ...remainingLights.slice(allowedOutCount)];
}

function compareRepairs(first, second) {
  return (
    first.objectives[0].repairCount - second.objectives[0].repairCount ||
    second.objectives.length - first.objectives.length
  );
}

/**
 * Lists the lights whose repair restores an objective, most useful first. Where no light does so alone, it lists
 * one set that does so together.
 * @param {import('./assessElement').Element[]} elements
 * @returns {Repair[]}
 */
export function listFixFirst(elements) {
  const repairsByLight = new Map();
  for (const element of elements.filter(({ status }) => status === 'below')) {
    const singleRepairs = findSingleRepairs(element);
    const lights = singleRepairs.length > 0 ? singleRepairs : findRepairSet(element);
    const repairCount = singleRepairs.length > 0 ? 1 : lights.length;
    for (const light of lights) {
      if (!repairsByLight.has(light)) repairsByLight.set(light, { light, objectives: [] });
      repairsByLight.get(light).objectives.push({ element, repairCount });
    }
  }
  const repairs = createCodeSorter()([...repairsByLight.keys()]).map((light) => repairsByLight.get(light));
  for (const { objectives } of repairs)
    objectives.sort((first, second) => first.repairCount - second.repairCount);
  return repairs.sort(compareRepairs);
}
