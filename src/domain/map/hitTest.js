import { createProjection, getMetresPerPoint } from './projection';
import { isHighlighted } from './views';

// Half of the minimum touch target.
const HIT_RADIUS_POINTS = 24;
// A light is a candidate when it is at most this much further from the press than the nearest one.
const AMBIGUITY_POINTS = 12;
const AMBIGUITY_METRES = 2;
const MAX_CANDIDATE_COUNT = 10;
// Below this zoom, plain dots merge into lines and only highlighted ones can be aimed at.
const MIN_DISTINCT_DOT_ZOOM = 15;

/**
 * Returns the lights that a press at `position` may aim at, nearest first.
 *
 * @param {import('@services/api/types').Light[]} lights
 * @param {{position: import('./projection').Position, zoom: number, view: import('./views').MapView}} press
 */
export function findPressedLights(lights, { position, zoom, view }) {
  const { getDistanceMetres } = createProjection(position);
  const getDistance = (light) => getDistanceMetres(light.lon, light.lat);
  const scale = getMetresPerPoint({ center: position, zoom });
  const hits = lights
    .filter((light) => getDistance(light) <= HIT_RADIUS_POINTS * scale)
    .sort((first, second) => getDistance(first) - getDistance(second));
  const highlightedHits =
    zoom < MIN_DISTINCT_DOT_ZOOM ? hits.filter((light) => isHighlighted(light, view)) : [];
  const candidates = (highlightedHits.length > 0 ? highlightedHits : hits).slice(0, MAX_CANDIDATE_COUNT);
  const ambiguityMetres = Math.max(AMBIGUITY_METRES, AMBIGUITY_POINTS * scale);
  return candidates.filter((light) => getDistance(light) - getDistance(candidates[0]) <= ambiguityMetres);
}
