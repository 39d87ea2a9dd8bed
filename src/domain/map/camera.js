import { getDistanceMetres } from './nearestLights';
import { createProjection, getMetresPerPoint } from './projection';

/** @typedef {{center: import('./projection').Position, zoom: number, bearing: number}} Camera */
/** @typedef {{top: number, right: number, bottom: number, left: number}} Padding */

export const MIN_ZOOM = 8;
export const MAX_ZOOM = 21;

const MAX_FIT_ZOOM = 18;
export const MIN_FOCUS_ZOOM = 17;
const ROUTE_ZOOM_RANGE = { min: 15.5, max: 19 };
const ROUTE_SPACING_POINTS = 30;
const ROUTE_SAMPLE_SIZE = 60;
// Sorted by distance from its centre, the lights of one airfield have no larger gap than this.
const MAX_RADIAL_GAP_METRES = 1500;
const BEARING_SAMPLE_SIZE = 300;
const ROW_WIDTH_METRES = 25;

function getMedian(values) {
  return Float64Array.from(values).sort()[Math.floor(values.length / 2)];
}

function sampleLights(lights) {
  const step = Math.ceil(lights.length / BEARING_SAMPLE_SIZE);
  return Array.from({ length: Math.ceil(lights.length / step) }, (_, index) => lights[index * step]);
}

function getMedianPosition(lights) {
  return [getMedian(lights.map((light) => light.lon)), getMedian(lights.map((light) => light.lat))];
}

/** Drops the lights that lie far from the rest of the airfield, such as those with a mistyped position. */
export function excludeOutliers(lights) {
  const projection = createProjection(getMedianPosition(sampleLights(lights)));
  const distances = lights.map((light) => projection.getDistanceMetres(light.lon, light.lat));
  const sorted = Float64Array.from(distances).sort();
  let lastIndex = Math.floor(sorted.length / 2);
  while (
    lastIndex + 1 < sorted.length &&
    sorted[lastIndex + 1] - sorted[lastIndex] <= MAX_RADIAL_GAP_METRES
  ) {
    lastIndex += 1;
  }
  return lights.filter((light, index) => distances[index] <= sorted[lastIndex]);
}

/** Counts the pairs of lights that share a narrow strip along `bearing`. */
function countAlignedPairs(lights, origin, bearing) {
  const { project } = createProjection(origin, bearing);
  const countsByRow = new Map();
  let pairCount = 0;
  for (const light of lights) {
    const row = Math.round(project(light.lon, light.lat).x / ROW_WIDTH_METRES);
    const count = countsByRow.get(row) ?? 0;
    pairCount += count;
    countsByRow.set(row, count + 1);
  }
  return pairCount;
}

/** Returns the direction in which the most lights line up, which is that of the main runways. */
function findRunwayBearing(lights, origin) {
  function findBestBearing(middle, step, stepCount) {
    const bearings = Array.from({ length: 2 * stepCount }, (_, index) => middle + (index - stepCount) * step);
    const pairCounts = bearings.map((bearing) => countAlignedPairs(lights, origin, bearing));
    const maxPairCount = Math.max(...pairCounts);
    return getMedian(bearings.filter((bearing, index) => pairCounts[index] === maxPairCount));
  }
  return findBestBearing(findBestBearing(0, 1, 90), 0.1, 10);
}

/** Returns the equivalent axis that keeps north in the upper half of the screen, or to the left. */
function normalizeAxis(bearing) {
  return ((bearing + 265) % 180) - 85;
}

/** Shifts `camera` so that its centre appears in the middle of the area that `padding` leaves. */
function offsetCamera(camera, { top, right, bottom, left }) {
  const scale = getMetresPerPoint(camera);
  const { unproject } = createProjection(camera.center, camera.bearing);
  return { ...camera, center: unproject(((right - left) * scale) / 2, ((top - bottom) * scale) / 2) };
}

/** Returns the centre, and the size in metres, of the rectangle around `lights` that is upright at `bearing`. */
function getBounds(lights, origin, bearing) {
  const { project, unproject } = createProjection(origin, bearing);
  let [minX, maxX, minY, maxY] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const light of lights) {
    const { x, y } = project(light.lon, light.lat);
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return { center: unproject((minX + maxX) / 2, (minY + maxY) / 2), width: maxX - minX, height: maxY - minY };
}

function fitBounds(bounds, bearing, { width, height, padding }) {
  const { center } = bounds;
  const requiredScale = Math.max(
    bounds.width / Math.max(width - padding.left - padding.right, 1),
    bounds.height / Math.max(height - padding.top - padding.bottom, 1),
  );
  const requiredZoom = Math.log2(getMetresPerPoint({ center, zoom: 0 }) / requiredScale);
  const zoom = Math.max(MIN_ZOOM, Math.min(requiredZoom, MAX_FIT_ZOOM));
  return offsetCamera({ center, zoom, bearing: normalizeAxis(bearing) }, padding);
}

/**
 * Returns the camera that shows `lights` as large as possible, with the runways of `airfieldLights`
 * upright or level.
 *
 * @param {{lon: number, lat: number}[]} lights At least one.
 * @param {{width: number, height: number, padding: Padding}} viewport In screen points.
 * @returns {Camera}
 */
export function fitCamera(lights, viewport, airfieldLights = lights) {
  const sample = sampleLights(airfieldLights);
  const origin = getMedianPosition(sample);
  const runwayBearing = findRunwayBearing(sample, origin);
  const bounds = getBounds(lights, origin, runwayBearing);
  const upright = fitBounds(bounds, runwayBearing, viewport);
  const level = fitBounds(
    { ...bounds, width: bounds.height, height: bounds.width },
    runwayBearing + 90,
    viewport,
  );
  return level.zoom > upright.zoom ? level : upright;
}

/** Returns the camera that has `light` in the middle of the visible area, at the given zoom and bearing. */
export function focusCamera({ zoom, bearing }, light, { padding }) {
  return offsetCamera({ center: [light.lon, light.lat], zoom, bearing }, { ...padding, left: 0, right: 0 });
}

/**
 * Returns the zoom at which consecutive lights of `route` are distinct, and the bearing at which its first
 * lights run from left to right.
 */
export function getRouteCamera(route) {
  const lights = route.slice(0, ROUTE_SAMPLE_SIZE);
  if (lights.length < 2) return { zoom: MIN_FOCUS_ZOOM, bearing: 0 };
  const origin = [lights[0].lon, lights[0].lat];
  const spacingMetres = getMedian(
    lights.slice(1).map((light, index) => getDistanceMetres(light, lights[index])),
  );
  const zoom = Math.log2(
    (getMetresPerPoint({ center: origin, zoom: 0 }) * ROUTE_SPACING_POINTS) / spacingMetres,
  );
  const bearing = findRunwayBearing(lights, origin) - 90;
  const isLeftToRight =
    createProjection(origin, bearing).project(lights.at(-1).lon, lights.at(-1).lat).x >= 0;
  return {
    zoom: Math.max(ROUTE_ZOOM_RANGE.min, Math.min(zoom, ROUTE_ZOOM_RANGE.max)),
    bearing: isLeftToRight ? bearing : bearing + 180,
  };
}
