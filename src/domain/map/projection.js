/** @typedef {[longitude: number, latitude: number]} Position */

const EQUATOR_LENGTH_METRES = 40_075_016.686;
const METRES_PER_DEGREE = EQUATOR_LENGTH_METRES / 360;
const RADIANS_PER_DEGREE = Math.PI / 180;
const TILE_SIZE_POINTS = 512;

/**
 * Creates a flat projection in metres, which is accurate across an airfield.
 *
 * @param {Position} origin
 * @param {number} bearing The compass direction of the y axis, in degrees. The x axis points to its right.
 */
export function createProjection([originLon, originLat], bearing = 0) {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(originLat * RADIANS_PER_DEGREE);
  const sine = Math.sin(bearing * RADIANS_PER_DEGREE);
  const cosine = Math.cos(bearing * RADIANS_PER_DEGREE);

  function project(lon, lat) {
    const east = (lon - originLon) * metresPerLonDegree;
    const north = (lat - originLat) * METRES_PER_DEGREE;
    return { x: east * cosine - north * sine, y: east * sine + north * cosine };
  }

  /** @returns {Position} */
  function unproject(x, y) {
    const east = x * cosine + y * sine;
    const north = y * cosine - x * sine;
    return [originLon + east / metresPerLonDegree, originLat + north / METRES_PER_DEGREE];
  }

  function getDistanceMetres(lon, lat) {
    return Math.hypot((lon - originLon) * metresPerLonDegree, (lat - originLat) * METRES_PER_DEGREE);
  }

  return { project, unproject, getDistanceMetres };
}

/** Returns the ground distance that one screen point covers. */
export function getMetresPerPoint({ center, zoom }) {
  return (EQUATOR_LENGTH_METRES * Math.cos(center[1] * RADIANS_PER_DEGREE)) / (TILE_SIZE_POINTS * 2 ** zoom);
}
