import { getSearchKey } from './lightFilter';

/** @typedef {import('@services/api/types').Light} Light */

/**
 * @typedef {object} LightSource
 * @property {Light[]} lights
 * @property {string} data The serialised GeoJSON, whose properties hold each light's initial state.
 * @property {number} firstFeatureId The feature id of `lights[0]`; the others follow in order.
 * @property {Map<number, object>} featureStates The state of each light that has changed since `data` was built.
 */

/** Returns the values that colour a light. They are all strings, because native feature state drops null. */
function getLightState(light) {
  return {
    faultState: light.faultState,
    torqueNever: light.torqueNever ? 'true' : '',
    lastTorqueAt: light.lastTorqueAt ?? '',
    torqueWarning: light.torqueWarning ?? '',
    lastInspectedAt: light.lastInspectedAt ?? '',
  };
}

/** Returns the style expression for the current value of one key of a light's state. */
export function buildStateExpression(key) {
  return ['to-string', ['coalesce', ['feature-state', key], ['get', key]]];
}

/**
 * @param {Light[]} lights
 * @returns {LightSource}
 */
export function createLightSource(lights, firstFeatureId = 1) {
  const features = lights.map((light, index) => {
    const properties = getLightState(light);
    properties.code = light.code;
    properties.circuitId = light.circuitId ?? '';
    properties.searchKey = getSearchKey(light);
    const geometry = { type: 'Point', coordinates: [light.lon, light.lat] };
    return { type: 'Feature', id: firstFeatureId + index, geometry, properties };
  });
  const data = JSON.stringify({ type: 'FeatureCollection', features });
  return { lights, data, firstFeatureId, featureStates: new Map() };
}

/** The map keeps feature state across a reload, so the new features take ids that have none. */
function rebuildLightSource(source, lights) {
  return createLightSource(lights, source.firstFeatureId + source.lights.length);
}

function isSameFeature(light, other) {
  return (
    light.code === other.code &&
    light.circuitId === other.circuitId &&
    light.lon === other.lon &&
    light.lat === other.lat
  );
}

function isSameState(state, other) {
  return Object.keys(state).every((key) => state[key] === other[key]);
}

/**
 * Returns the source for `lights`. A change of state only adds to `featureStates`; `data` is rebuilt
 * only when a light is added, removed, moved or put on another circuit.
 *
 * @param {LightSource} source
 * @param {Light[]} lights In a stable order, with unchanged lights keeping their identity.
 * @returns {LightSource}
 */
export function updateLightSource(source, lights) {
  if (lights.length !== source.lights.length) return rebuildLightSource(source, lights);
  const featureStates = new Map(source.featureStates);
  for (let index = 0; index < lights.length; index += 1) {
    const light = lights[index];
    const previousLight = source.lights[index];
    if (light === previousLight) continue;
    if (!isSameFeature(light, previousLight)) return rebuildLightSource(source, lights);
    const state = getLightState(light);
    if (!isSameState(state, getLightState(previousLight)))
      featureStates.set(source.firstFeatureId + index, state);
  }
  return { ...source, lights, featureStates };
}
