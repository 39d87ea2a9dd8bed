/** @typedef {typeof import('@themes/map').mapColors} MapColors */

// Below this zoom, runway markings and edges would compete with the dots.
const MIN_DETAIL_ZOOM = 13.5;

/** Builds the style that sources are added to. It names no URL, so it loads offline. */
export function buildBaseStyle(colors) {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'ground', type: 'background', paint: { 'background-color': colors.ground } }],
  };
}

function buildPlanFilter(planLayer) {
  return ['==', ['get', 'layer'], planLayer];
}

function buildFillLayer(planLayer, color) {
  return { id: planLayer, type: 'fill', filter: buildPlanFilter(planLayer), paint: { 'fill-color': color } };
}

/**
 * Builds the layers of the plan source, lowest first.
 *
 * @param {MapColors} colors
 */
export function buildPlanLayers(colors) {
  return [
    buildFillLayer('apron', colors.apron),
    buildFillLayer('taxiway', colors.taxiway),
    buildFillLayer('runway', colors.runway),
    { ...buildFillLayer('runway_marking', colors.runwayMarking), minzoom: MIN_DETAIL_ZOOM },
    {
      id: 'runway_edge',
      type: 'line',
      minzoom: MIN_DETAIL_ZOOM,
      filter: buildPlanFilter('runway'),
      paint: {
        'line-color': colors.runwayEdge,
        'line-width': ['interpolate', ['linear'], ['zoom'], MIN_DETAIL_ZOOM, 0.5, 17, 1.5],
      },
    },
  ];
}

/** Serialises `plan` for its source. An airport without a plan gets an empty source. */
export function serializePlan(plan) {
  return JSON.stringify(plan ?? { type: 'FeatureCollection', features: [] });
}

/** Returns the vertices of `plan` as `{lon, lat}`. */
export function listPlanPositions(plan) {
  const values = plan.features.flatMap(({ geometry }) => geometry.coordinates.flat(Infinity));
  return Array.from({ length: values.length / 2 }, (_, index) => ({
    lon: values[2 * index],
    lat: values[2 * index + 1],
  }));
}
