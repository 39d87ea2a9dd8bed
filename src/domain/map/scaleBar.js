import { getMetresPerPoint } from './projection';

const MAX_WIDTH_POINTS = 96;

/** Returns the longest round distance that fits the scale bar, and its width in screen points. */
export function getScaleBar(camera) {
  const scale = getMetresPerPoint(camera);
  const maxMetres = MAX_WIDTH_POINTS * scale;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = magnitude * [5, 2, 1].find((factor) => factor * magnitude <= maxMetres);
  return { metres, width: Math.round(metres / scale) };
}
