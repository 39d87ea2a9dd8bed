import { compareNaturally } from '../map/lightOrder';
import { assessElement, combineStatuses } from './assessElement';
import { extendAlongRows, findSharedRows, groupLights, mergeGroups } from './groupLights';
import { APPROACH_SYSTEMS, RUNWAY_OBJECTIVES, STANDALONE_OBJECTIVES } from './objectives';
import { createOutagePredicate } from './outages';

/** @typedef {import('./assessElement').Element} Element */

/**
 * @typedef {object} AirportState
 * @property {import('@services/api/types').Light[]} lights In service.
 * @property {import('@services/api/types').Fault[]} faults
 * @property {Record<string, string[]>} runwayOperations By runway direction.
 */

/**
 * @typedef {object} Assessment
 * @property {{designator: string, status: string, operations: {operation: string, status: string,
 *   elements: Element[]}[]}[]} directions Without operations, a direction is not assessed.
 * @property {Element[]} stopBars
 * @property {Element[]} taxiways
 * @property {Element[]} papis
 * @property {Element[]} elements All of the above.
 * @property {import('@services/api/types').Light[]} unassessedLights Without a system or a usable designator.
 * @property {import('@services/api/types').Light[]} unassessedOutLights
 */

/** Returns a function that gives the lights of one element of a direction, as the same object each time. */
function createGroupSelector(groups, direction) {
  const ownGroups = groups.filter((group) => group.directions.includes(direction));
  const groupsBySystem = {};
  return (system) => {
    const systems = system === 'approach' ? APPROACH_SYSTEMS : [system];
    return (groupsBySystem[system] ??= mergeGroups(
      ownGroups.filter((group) => systems.includes(group.system)),
    ));
  };
}

function assessOperation({ selectGroup, unassessedOutLights }, designator, operation) {
  const { minPercents, ...rule } = RUNWAY_OBJECTIVES[operation];
  const elements = Object.entries(minPercents).map(([system, minPercent]) => {
    const group = selectGroup(system);
    const neighborhood = APPROACH_SYSTEMS.includes(system) ? selectGroup('approach') : group;
    return assessElement(
      { designator, operation, system, objective: { ...rule, minPercent } },
      { group, neighborhood, unassessedOutLights },
    );
  });
  return { operation, status: combineStatuses(elements), elements };
}

/** Keeps the two ends of a runway together: 09L, 27R, 09R, 27L. */
function getDirectionSortKey(designator) {
  const heading = parseInt(designator, 10);
  const side = designator.slice(2);
  const isReciprocal = heading > 18;
  return ((heading - 1) % 18) * 10 + (isReciprocal ? 'RCL' : 'LCR').indexOf(side) * 2 + Number(isReciprocal);
}

function assessDirections({ groups, unassessedOutLights }, runwayOperations) {
  const designators = new Set([
    ...Object.keys(runwayOperations),
    ...groups.flatMap((group) => group.directions),
  ]);
  return [...designators]
    .sort((first, second) => getDirectionSortKey(first) - getDirectionSortKey(second))
    .map((designator) => {
      const selectGroup = createGroupSelector(groups, designator);
      const operations = Object.keys(RUNWAY_OBJECTIVES)
        .filter((operation) => runwayOperations[designator]?.includes(operation))
        .map((operation) => assessOperation({ selectGroup, unassessedOutLights }, designator, operation));
      return { designator, status: combineStatuses(operations), operations };
    });
}

function assessStandalone({ groups, unassessedOutLights }, system) {
  const objective = STANDALONE_OBJECTIVES[system];
  const ownGroups = groups.filter((group) => group.system === system);
  const sharedRows = findSharedRows(ownGroups);
  return ownGroups
    .sort((first, second) => compareNaturally(first.designator, second.designator))
    .map((group) => {
      const identity = { designator: group.designator, operation: null, system, objective };
      return assessElement(identity, {
        group,
        neighborhood: extendAlongRows(group, sharedRows),
        unassessedOutLights,
      });
    });
}

/**
 * @param {AirportState} airportState
 * @returns {Assessment}
 */
export function assessServiceability({ lights, faults, runwayOperations }) {
  const isOut = createOutagePredicate(faults);
  const { groups, unassessedLights } = groupLights(lights, isOut);
  const unassessedOutLights = unassessedLights.filter(isOut);
  const register = { groups, unassessedOutLights };
  const directions = assessDirections(register, runwayOperations);
  const stopBars = assessStandalone(register, 'stop_bar');
  const taxiways = assessStandalone(register, 'taxiway_centerline');
  const papis = assessStandalone(register, 'papi');
  const runwayElements = directions
    .flatMap(({ operations }) => operations)
    .flatMap(({ elements }) => elements);
  const elements = [...runwayElements, ...papis, ...stopBars, ...taxiways];
  return { directions, stopBars, taxiways, papis, elements, unassessedLights, unassessedOutLights };
}

/**
 * Returns the elements that are below their objective, and would not be without the fault `faultId`.
 * @param {AirportState} airportState With that fault included.
 */
export function findElementsBrokenBy(airportState, faultId) {
  const findBelow = (faults) =>
    assessServiceability({ ...airportState, faults }).elements.filter(({ status }) => status === 'below');
  const elements = findBelow(airportState.faults);
  if (elements.length === 0) return [];
  const earlierElements = findBelow(airportState.faults.filter((fault) => fault.id !== faultId));
  return elements.filter(({ id }) => !earlierElements.some((element) => element.id === id));
}
