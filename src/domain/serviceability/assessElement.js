import { findForbiddenPairs, findUnorderedLights } from './adjacency';
import { getAllowedOutCount } from './objectives';
import { mayBelongToElement } from './unassignedOutages';

/** @typedef {import('@services/api/types').Light} Light */
/** @typedef {'below' | 'not_assessed' | 'meets'} ServiceabilityStatus */

/**
 * One set of lights, assessed against one objective.
 * @typedef {object} Element
 * @property {string} id Stable between assessments.
 * @property {string} designator A runway direction, or the name of a stop bar or taxiway.
 * @property {string | null} operation Null for a stop bar, taxiway centre line or PAPI.
 * @property {string} system A lighting system, or 'approach' for both of its parts.
 * @property {import('./objectives').Objective} objective
 * @property {ServiceabilityStatus} status
 * @property {Light[]} lights
 * @property {Light[]} outLights
 * @property {number | null} percent Serviceable, rounded down to 0.1. Null without lights.
 * @property {number | null} spareCount How many more may fail, if not adjacent; negative past the limit.
 * @property {[Light, Light][]} adjacentPairs Only those that the objective forbids.
 * @property {number} unorderedCount The lights whose adjacency cannot be assessed.
 * @property {Light[]} unassignedOutLights Unassessed lights that are out, and may belong here.
 */

function getStatus({ lights, outLights, spareCount, adjacentPairs, unassignedOutLights }, unorderedLights) {
  if (spareCount < 0 || adjacentPairs.length > 0) return 'below';
  if (lights.length === 0 || unassignedOutLights.length > 0) return 'not_assessed';
  if (outLights.length < 2) return 'meets';
  const outLightSet = new Set(outLights);
  return unorderedLights.some((light) => outLightSet.has(light)) ? 'not_assessed' : 'meets';
}

/**
 * @param {Pick<Element, 'designator' | 'operation' | 'system' | 'objective'>} identity
 * @param {object} sources
 * @param {{lights: Light[], outLights: Light[]}} sources.group
 * @param {typeof sources.group} sources.neighborhood A superset of `group` into which its rows continue.
 * @returns {Element}
 */
export function assessElement(identity, { group, neighborhood, unassessedOutLights }) {
  const { designator, operation, system, objective } = identity;
  const { lights, outLights } = group;
  const allowedOutCount = getAllowedOutCount(objective, lights.length);
  const unorderedLights = findUnorderedLights(lights, objective.adjacency);
  const outLightSet = new Set(outLights);
  const element = {
    ...identity,
    id: [designator, operation, system].join('/'),
    lights,
    outLights,
    percent:
      lights.length === 0
        ? null
        : Math.floor((1000 * (lights.length - outLights.length)) / lights.length) / 10,
    spareCount: allowedOutCount === null ? null : allowedOutCount - outLights.length,
    adjacentPairs: findForbiddenPairs(neighborhood, objective.adjacency).filter((pair) =>
      pair.some((light) => outLightSet.has(light)),
    ),
    unorderedCount: unorderedLights.length,
    unassignedOutLights: unassessedOutLights.filter((light) =>
      mayBelongToElement(light, { ...identity, lights }),
    ),
  };
  return { ...element, status: getStatus(element, unorderedLights) };
}

/** Returns the worst status among `parts`. Nothing to assess is not a pass. */
export function combineStatuses(parts) {
  if (parts.some(({ status }) => status === 'below')) return 'below';
  return parts.length > 0 && parts.every(({ status }) => status === 'meets') ? 'meets' : 'not_assessed';
}
