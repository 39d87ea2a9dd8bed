/** The lowest layer of the light source. */
export const EXCLUDED_LIGHTS_LAYER_ID = 'excluded-lights';

// Sizes in screen points at each of ZOOMS. Between two zoom levels they are interpolated.
const ZOOMS = [11, 12.5, 13.5, 15.5, 17, 20];
const PLAIN_DOT = { radius: [0.7, 0.95, 1.5, 2.2, 4, 9], ring: [0, 0, 0.25, 0.75, 1.25, 2] };
const WORK_DOT = { radius: [1.1, 1.5, 2.2, 3.2, 5.5, 11], ring: [0, 0, 0, 1.1, 1.75, 3] };
const SPARSE_WORK_DOT = { radius: [3.5, 4, 4.5, 5.5, 7.5, 12], ring: [1.25, 1.5, 1.5, 1.75, 2.25, 3.5] };
const SELECTED_DOT = { radius: [6, 6, 6, 7, 9, 14], haloRadius: [12, 12, 12, 14, 17, 23] };

function interpolateByZoom(values) {
  return ['interpolate', ['linear'], ['zoom'], ...ZOOMS.flatMap((zoom, index) => [zoom, values[index]])];
}

function buildColorExpression({ name, categories, categoryExpression }, colors) {
  const cases = categories.flatMap((category) => [category, colors.dots[name][category]]);
  return ['match', categoryExpression, ...cases, colors.ground];
}

/** Returns the expression that picks `warning`, `work` or `plain` for each light. */
function buildEmphasisExpression(view, { warning, work, plain }) {
  const cases = view.workCategories.flatMap((category) => [category, work]);
  const byCategory = ['match', view.categoryExpression, ...cases, plain];
  return view.warningExpression ? ['case', view.warningExpression, warning, byCategory] : byCategory;
}

function buildHighlightSize(view, dimension) {
  const workSizes = (view.isWorkSparse ? SPARSE_WORK_DOT : WORK_DOT)[dimension];
  return interpolateByZoom(
    SPARSE_WORK_DOT[dimension].map((warning, index) =>
      buildEmphasisExpression(view, { warning, work: workSizes[index], plain: 0 }),
    ),
  );
}

function buildRingColor(view, colors, color) {
  return buildEmphasisExpression(view, { warning: colors.warningRing, work: color, plain: color });
}

function buildCircleLayer(id, filter, { color, radius, opacity = 1, ringColor = color, ringWidth = 0 }) {
  const paint = {
    'circle-color': color,
    'circle-radius': radius,
    'circle-opacity': opacity,
    'circle-stroke-color': ringColor,
    'circle-stroke-width': ringWidth,
  };
  return { id, type: 'circle', filter, paint };
}

/** The selected light is drawn even when the filter excludes it. */
function buildSelectionLayers({ view, selectedCode }, colors) {
  const filter = ['==', ['get', 'code'], selectedCode ?? ''];
  return [
    buildCircleLayer('selection-halo', filter, {
      color: colors.ring,
      radius: interpolateByZoom(SELECTED_DOT.haloRadius),
      opacity: 0.25,
      ringWidth: 2,
    }),
    buildCircleLayer('selected-light', filter, {
      color: buildColorExpression(view, colors),
      radius: interpolateByZoom(SELECTED_DOT.radius),
      ringColor: buildRingColor(view, colors, colors.ground),
      ringWidth: 2.5,
    }),
  ];
}

/**
 * Builds the layers of the light source, lowest first. Lights that `filter` excludes stay as faint dots for
 * orientation. Highlighted lights have a layer of their own, because feature state cannot change the
 * drawing order within a layer.
 *
 * @param {object} options
 * @param {import('./views').MapView} options.view
 * @param {import('./lightFilter').LightFilter} options.filter
 * @param {string} [options.selectedCode]
 * @param {boolean} [options.hasOutline] Gives plain dots a dark outline, for contrast on imagery.
 * @param {typeof import('@themes/map').mapColors} colors
 */
export function buildLightLayers({ view, filter, selectedCode, hasOutline }, colors) {
  const color = buildColorExpression(view, colors);
  return [
    buildCircleLayer(EXCLUDED_LIGHTS_LAYER_ID, ['!', filter.expression], {
      color: colors.excludedDot,
      radius: interpolateByZoom(PLAIN_DOT.radius.map((radius) => radius * 0.7)),
    }),
    buildCircleLayer('lights', filter.expression, {
      color,
      radius: interpolateByZoom(PLAIN_DOT.radius),
      ringColor: colors.ground,
      ringWidth: hasOutline ? interpolateByZoom(PLAIN_DOT.ring) : 0,
    }),
    buildCircleLayer('highlighted-lights', filter.expression, {
      color,
      radius: buildHighlightSize(view, 'radius'),
      opacity: buildEmphasisExpression(view, { warning: 1, work: 1, plain: 0 }),
      ringColor: buildRingColor(view, colors, colors.ring),
      ringWidth: buildHighlightSize(view, 'ring'),
    }),
    ...buildSelectionLayers({ view, selectedCode }, colors),
  ];
}
