import { createProjection } from './projection';

const CIRCLE_VERTEX_COUNT = 48;

/** Serialises the phone's position as a point inside the circle of its accuracy. */
export function serializeOwnPosition(position) {
  if (position === null) return JSON.stringify({ type: 'FeatureCollection', features: [] });
  const { lon, lat, accuracyMetres } = position;
  const { unproject } = createProjection([lon, lat]);
  const ring = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return unproject(accuracyMetres * Math.cos(angle), accuracyMetres * Math.sin(angle));
  });
  const features = [
    { type: 'Polygon', coordinates: [[...ring, ring[0]]] },
    { type: 'Point', coordinates: [lon, lat] },
  ].map((geometry) => ({ type: 'Feature', properties: { shape: geometry.type }, geometry }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

/** @param {typeof import('@themes/map').mapColors} colors */
export function buildOwnPositionLayers({ ownPosition: color, ring }) {
  const isPoint = ['==', ['get', 'shape'], 'Point'];
  return [
    {
      id: 'position-accuracy',
      type: 'fill',
      filter: ['!', isPoint],
      paint: { 'fill-color': color, 'fill-opacity': 0.25, 'fill-outline-color': ring },
    },
    {
      id: 'position-dot',
      type: 'circle',
      filter: isPoint,
      paint: {
        'circle-color': color,
        'circle-radius': 9,
        'circle-stroke-color': ring,
        'circle-stroke-width': 3.5,
      },
    },
  ];
}
