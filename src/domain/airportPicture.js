import { fitCamera } from './map/camera';
import { createProjection, getMetresPerPoint } from './map/projection';

// In drawing order.
const PAVEMENT_LAYERS = ['apron', 'taxiway', 'runway'];

/** Returns a function from `[lon, lat]` to the SVG coordinates "x y". */
function createPositionFormatter(points, { width, height, margin }) {
  const lights = points.map(([lon, lat]) => ({ lon, lat }));
  const padding = { top: margin, right: margin, bottom: margin, left: margin };
  const camera = fitCamera(lights, { width, height, padding });
  const { project } = createProjection(camera.center, camera.bearing);
  const metresPerPoint = getMetresPerPoint(camera);

  return ([lon, lat]) => {
    const { x, y } = project(lon, lat);
    return `${(width / 2 + x / metresPerPoint).toFixed(1)} ${(height / 2 - y / metresPerPoint).toFixed(1)}`;
  };
}

function getPolygonRings(plan, layer) {
  return plan.features
    .filter(({ properties }) => properties.layer === layer)
    .flatMap(({ geometry: { type, coordinates } }) =>
      type === 'MultiPolygon' ? coordinates.flat() : coordinates,
    );
}

/**
 * Returns the SVG paths of an airfield, rotated and scaled as the map would fit it into `viewport`.
 * A light is a very short segment, which a round line cap draws as a dot.
 *
 * @param {object} airfield
 * @param {[lon: number, lat: number][]} airfield.points At least one light's position.
 * @param {object | null} airfield.plan The plan's GeoJSON.
 * @param {{width: number, height: number, margin: number}} viewport
 * @returns {{lightsPath: string, pavements: {layer: string, path: string}[]}}
 */
export function createAirportPicture({ points, plan }, viewport) {
  const formatPosition = createPositionFormatter(points, viewport);
  const formatRing = (ring) => `M${ring.map(formatPosition).join('L')}z`;
  const createPavement = (layer) => ({ layer, path: getPolygonRings(plan, layer).map(formatRing).join('') });

  return {
    lightsPath: points.map((point) => `M${formatPosition(point)}h.1`).join(''),
    pavements: plan ? PAVEMENT_LAYERS.map(createPavement) : [],
  };
}
