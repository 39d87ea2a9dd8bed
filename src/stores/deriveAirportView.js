import { shallow } from 'zustand/vanilla/shallow';

import { applyRecords } from '@domain/applyRecords';

import { getFeedItem } from './feed';

const MAX_SAMPLE_POINT_COUNT = 1500;

/**
 * What the screens show of one airport: the cached server state with the pending records applied.
 * @typedef {object} AirportView
 * @property {boolean} isComplete Whether the first download of every feed has finished.
 * @property {{items: object[], indexById: Map<string, number>}} allLights Includes decommissioned lights.
 * @property {import('@services/api/types').Light[]} lights The lights in service.
 * @property {import('@services/api/types').Fault[]} faults
 * @property {number} openFaultCount On lights in service.
 * @property {number} inProgressFaultCount On lights in service.
 * @property {[number, number][]} samplePoints Longitude and latitude of an even sample of the lights.
 */

function groupByLightId(items) {
  const groups = new Map();
  for (const item of items) {
    if (!groups.has(item.lightId)) groups.set(item.lightId, []);
    groups.get(item.lightId).push(item);
  }
  return groups;
}

/** Applies the records of each light, reusing the previous result wherever its inputs are unchanged. */
function mergeRecords(feeds, records, previousMerges) {
  const recordsByLightId = groupByLightId(records);
  const faultsByLightId = groupByLightId(
    feeds.faults.items.filter(({ lightId }) => recordsByLightId.has(lightId)),
  );
  const merges = new Map();

  for (const [lightId, lightRecords] of recordsByLightId) {
    const light = getFeedItem(feeds.lights, lightId);
    if (light === null) continue;
    const faults = faultsByLightId.get(lightId) ?? [];
    const inputs = [light, ...faults, ...lightRecords];
    const previousMerge = previousMerges?.get(lightId);
    const isUnchanged = shallow(previousMerge?.inputs, inputs);
    merges.set(
      lightId,
      isUnchanged ? previousMerge : { inputs, ...applyRecords({ light, faults }, lightRecords) },
    );
  }
  return merges;
}

function getMergedLights({ items, indexById }, merges) {
  const mergedItems = items.slice();
  merges.forEach(({ light }, lightId) => {
    mergedItems[indexById.get(lightId)] = light;
  });
  return { items: mergedItems, indexById };
}

function getMergedFaults(cachedFaults, merges) {
  const mergedFaults = [...merges.values()].flatMap(({ faults }) => faults);
  return cachedFaults.filter(({ lightId }) => !merges.has(lightId)).concat(mergedFaults);
}

function countFaults(faults, allLights, status) {
  return faults.filter(
    (fault) => fault.status === status && !getFeedItem(allLights, fault.lightId)?.decommissionedAt,
  ).length;
}

/** Returns `previousPoints` itself while it is still correct, which spares a redraw. */
function getSamplePoints(lights, previousPoints = []) {
  const pointCount = Math.min(lights.length, MAX_SAMPLE_POINT_COUNT);
  const points = Array.from({ length: pointCount }, (_, index) => {
    const { lon, lat } = lights[Math.floor((index * lights.length) / pointCount)];
    return [lon, lat];
  });
  const isUnchanged =
    pointCount === previousPoints.length &&
    points.every(
      (point, index) => point[0] === previousPoints[index][0] && point[1] === previousPoints[index][1],
    );
  return isUnchanged ? previousPoints : points;
}

/**
 * @param {{feeds: Record<string, import('./feed').Feed>, records: import('./queueStore').QueuedRecord[]}} inputs
 *   The airport's cache and its pending records.
 * @param {AirportView} [previousView] A light whose inputs are unchanged keeps its object identity.
 * @returns {AirportView} `previousView` itself when no input changed.
 */
export function deriveAirportView({ feeds, records }, previousView) {
  if (previousView?.feeds === feeds && shallow(previousView.records, records)) return previousView;

  const merges = mergeRecords(feeds, records, previousView?.merges);
  const allLights = getMergedLights(feeds.lights, merges);
  const lights = allLights.items.filter((light) => !light.decommissionedAt);
  const faults = getMergedFaults(feeds.faults.items, merges);
  return {
    feeds,
    records,
    merges,
    isComplete: Object.values(feeds).every((feed) => feed.isComplete),
    allLights,
    lights,
    faults,
    openFaultCount: countFaults(faults, allLights, 'open'),
    inProgressFaultCount: countFaults(faults, allLights, 'in_progress'),
    samplePoints: getSamplePoints(lights, previousView?.samplePoints),
  };
}
