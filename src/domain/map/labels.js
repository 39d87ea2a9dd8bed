import { createProjection, getMetresPerPoint } from './projection';

/** @typedef {{id: number, text: string, isRunway: boolean, position: import('./projection').Position}} Label */

// Each label is a native view, so their number is bounded.
const MAX_LABEL_COUNT = 30;
const MIN_RUNWAY_SPACING_POINTS = 24;
const MIN_TAXIWAY_SPACING_POINTS = 44;
// The width that a runway label takes up beside its runway.
const RUNWAY_LABEL_REACH_POINTS = 60;
const SAME_AXIS_TOLERANCE_METRES = 100;
// A long taxiway repeats its label, so that one is in view when zoomed in.
const MIN_REPETITION_SPACING_POINTS = 400;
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

function getMinSpacing(label, other) {
  if (label.text === other.text) return MIN_REPETITION_SPACING_POINTS;
  return label.isRunway ? MIN_RUNWAY_SPACING_POINTS : MIN_TAXIWAY_SPACING_POINTS;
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
    const isClearOf = (other) =>
      Math.hypot(other.x - x, other.y - y) >= getMinSpacing(label, other.label) * scale;
    if (selected.every(isClearOf)) selected.push({ label, x, y });
  }
  return selected.map(({ label }) => label);
}

/**
 * Returns the side of an upright runway on which its label goes: the left, unless it would then lie on a
 * parallel runway and seem to name that one.
 *
 * @returns {'left' | 'right'}
 */
export function getRunwayLabelSide(label, labels, camera) {
  const { project } = createProjection(label.position, camera.bearing);
  const reachMetres = RUNWAY_LABEL_REACH_POINTS * getMetresPerPoint(camera);
  const hasRunwayOnLeft = labels
    .filter(({ isRunway }) => isRunway)
    .map(({ position }) => -project(...position).x)
    .some((distance) => distance > SAME_AXIS_TOLERANCE_METRES && distance < reachMetres);
  return hasRunwayOnLeft ? 'right' : 'left';
}
