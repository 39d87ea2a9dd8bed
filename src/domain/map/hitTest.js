import { createProjection, getMetresPerPoint } from './projection';
import { isHighlighted } from './views';

// Half of the minimum touch target.
const HIT_RADIUS_POINTS = 24;
// Below this zoom, plain dots merge into lines and only highlighted ones can be aimed at.
const MIN_DISTINCT_DOT_ZOOM = 15;

/**
 * Returns the light that a press at `position` aims at, or null when none is within reach.
 *
 * @param {import('@services/api/types').Light[]} lights
 * @param {{position: import('./projection').Position, zoom: number, view: import('./views').MapView}} press
 */
export function findPressedLight(lights, { position, zoom, view }) {
  const { getDistanceMetres } = createProjection(position);
  const getDistance = (light) => getDistanceMetres(light.lon, light.lat);
  const radiusMetres = HIT_RADIUS_POINTS * getMetresPerPoint({ center: position, zoom });
  const hits = lights
    .filter((light) => getDistance(light) <= radiusMetres)
    .sort((first, second) => getDistance(first) - getDistance(second));
  const highlightedHit =
    zoom < MIN_DISTINCT_DOT_ZOOM ? hits.find((light) => isHighlighted(light, view)) : null;
  return highlightedHit ?? hits[0] ?? null;
}
