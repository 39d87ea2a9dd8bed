import { fitCamera } from './map/camera';
import { createProjection, getMetresPerPoint } from './map/projection';

/**
 * Returns an SVG path with a very short segment at each point, which a round line cap draws as a dot.
 * The airfield is rotated and scaled as the map would fit it into the same viewport.
 *
 * @param {[lon: number, lat: number][]} points At least one.
 * @param {{width: number, height: number, margin: number}} viewport
 */
export function createLightDotsPath(points, { width, height, margin }) {
  const lights = points.map(([lon, lat]) => ({ lon, lat }));
  const padding = { top: margin, right: margin, bottom: margin, left: margin };
  const camera = fitCamera(lights, { width, height, padding });
  const { project } = createProjection(camera.center, camera.bearing);
  const metresPerPoint = getMetresPerPoint(camera);

  return lights
    .map(({ lon, lat }) => {
      const { x, y } = project(lon, lat);
      return `M${(width / 2 + x / metresPerPoint).toFixed(1)} ${(height / 2 - y / metresPerPoint).toFixed(1)}h.1`;
    })
    .join('');
}
