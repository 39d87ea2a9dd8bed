import { createProjection } from './projection';
import { selectSmallest } from './selectSmallest';

/** Returns the distance between two `{lon, lat}` positions on one airfield. */
export function getDistanceMetres(first, second) {
  return createProjection([first.lon, first.lat]).getDistanceMetres(second.lon, second.lat);
}

/** @returns {{light: import('@services/api/types').Light, distanceMetres: number}[]} Nearest first. */
export function findNearestLights(lights, { lon, lat }, count) {
  const projection = createProjection([lon, lat]);
  const entries = lights.map((light) => ({
    light,
    distanceMetres: projection.getDistanceMetres(light.lon, light.lat),
  }));
  return selectSmallest(entries, count, (first, second) => first.distanceMetres - second.distanceMetres);
}
