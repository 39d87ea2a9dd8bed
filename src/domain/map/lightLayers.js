// Sizes in screen points. Between two zoom levels they are interpolated.
const DOT_SIZES = [
  { zoom: 11, radius: 0.7, workRadius: 1.1, workRing: 0, sparseRadius: 3.5, sparseRing: 1.25 },
  { zoom: 12.5, radius: 0.95, workRadius: 1.5, workRing: 0, sparseRadius: 4, sparseRing: 1.5 },
  { zoom: 13.5, radius: 1.5, workRadius: 2.2, workRing: 0, sparseRadius: 4.5, sparseRing: 1.5 },
  { zoom: 15.5, radius: 2.2, workRadius: 3.2, workRing: 1.1, sparseRadius: 5.5, sparseRing: 1.75 },
  { zoom: 17, radius: 4, workRadius: 5.5, workRing: 1.75, sparseRadius: 7.5, sparseRing: 2.25 },
  { zoom: 20, radius: 9, workRadius: 11, workRing: 3, sparseRadius: 12, sparseRing: 3.5 },
];

function interpolateByZoom(getValue) {
  return ['interpolate', ['linear'], ['zoom'], ...DOT_SIZES.flatMap((size) => [size.zoom, getValue(size)])];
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

/**
 * Builds the layers of the light source. Highlighted lights have a layer of their own above the rest,
 * because feature state cannot change the drawing order within a layer.
 *
 * @param {import('./views').MapView} view
 * @param {typeof import('@themes/map').mapColors} colors
 */
export function buildLightLayers(view, colors) {
  const color = buildColorExpression(view, colors);

  function buildHighlightSize(sparseKey, workKey) {
    return interpolateByZoom((size) =>
      buildEmphasisExpression(view, {
        warning: size[sparseKey],
        work: size[view.isWorkSparse ? sparseKey : workKey],
        plain: 0,
      }),
    );
  }

  return [
    {
      id: 'lights',
      type: 'circle',
      paint: { 'circle-color': color, 'circle-radius': interpolateByZoom((size) => size.radius) },
    },
    {
      id: 'highlighted-lights',
      type: 'circle',
      paint: {
        'circle-color': color,
        'circle-opacity': buildEmphasisExpression(view, { warning: 1, work: 1, plain: 0 }),
        'circle-radius': buildHighlightSize('sparseRadius', 'workRadius'),
        'circle-stroke-width': buildHighlightSize('sparseRing', 'workRing'),
        'circle-stroke-color': buildEmphasisExpression(view, {
          warning: colors.warningRing,
          work: colors.ring,
          plain: colors.ring,
        }),
      },
    },
  ];
}
