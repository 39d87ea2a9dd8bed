import { Color, latest, normalizePropertyExpression } from '@maplibre/maplibre-gl-style-spec';

import { formatHexColor } from './formatHexColor';

/** Evaluates one paint property of `layer` with MapLibre's own expression engine. Colours are `#RRGGBB`. */
export function evaluatePaint(layer, propertyName, { feature, state = {}, zoom = 17 }) {
  const specification = latest[`paint_${layer.type}`][propertyName];
  const expression = normalizePropertyExpression(layer.paint[propertyName], propertyName, specification);
  const value = expression.evaluate({ zoom }, feature, state);
  return value instanceof Color
    ? formatHexColor(value.rgb.map((channel) => Math.round(channel * 255)))
    : value;
}
