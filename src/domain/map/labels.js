import { createProjection, getMetresPerPoint } from './projection';

/** @typedef {{id: number, text: string, isRunway: boolean, position: import('./projection').Position}} Label */

// Each label is a native view, so their number is bounded.
const MAX_LABEL_COUNT = 30;
const MIN_RUNWAY_SPACING_POINTS = 24;
const MIN_TAXIWAY_SPACING_POINTS = 44;
// Numbered taxiways, such as A1, are short links that would crowd the overview.
const MIN_NUMBERED_TAXIWAY_ZOOM = 13.5;

/**
 * Lists the designators of `plan` by priority: runways, then taxiways from the shortest name.
 *
 * @returns {Label[]}
 */
export function listLabels(plan) {
  return (plan?.features ?? [])
    .filter(({ properties }) => properties.layer === 'runway_label' || properties.layer === 'taxiway_label')
    .map(({ properties, geometry }, id) => ({
      id,
      text: properties.designator,
      isRunway: properties.layer === 'runway_label',
      position: geometry.coordinates,
    }))
    .sort((first, second) => second.isRunway - first.isRunway || first.text.length - second.text.length);
}

/**
 * Selects the labels that are on screen and clear of every label with a higher priority.
 *
 * @param {Label[]} labels
 * @param {import('./camera').Camera} camera
 * @param {{width: number, height: number}} size
 */
export function selectVisibleLabels(labels, camera, { width, height }) {
  const { project } = createProjection(camera.center, camera.bearing);
  const scale = getMetresPerPoint(camera);
  const selected = [];
  for (const label of labels) {
    if (selected.length === MAX_LABEL_COUNT) break;
    if (!label.isRunway && camera.zoom < MIN_NUMBERED_TAXIWAY_ZOOM && /\d/.test(label.text)) continue;
    const { x, y } = project(...label.position);
    if (Math.abs(x) > (width / 2) * scale || Math.abs(y) > (height / 2) * scale) continue;
    const spacing = (label.isRunway ? MIN_RUNWAY_SPACING_POINTS : MIN_TAXIWAY_SPACING_POINTS) * scale;
    if (selected.every((other) => Math.hypot(other.x - x, other.y - y) >= spacing))
      selected.push({ label, x, y });
  }
  return selected.map(({ label }) => label);
}
