import { getTorqueStatus } from '../torque';
import { getInspectionStatus } from './inspectionDue';
import { buildStateExpression } from './lightSource';

/** @typedef {import('@services/api/types').Light} Light */

/**
 * A way of colouring the lights. Each rule exists as a function, for counts, and as a style expression,
 * so that the map changes view without receiving the lights again.
 *
 * @typedef {object} MapView
 * @property {string} name
 * @property {string[]} categories In legend order.
 * @property {string[]} workCategories The categories that need work, which are larger and have a ring.
 * @property {boolean} isWorkSparse Whether so few lights need work that they stay large when zoomed out.
 * @property {(light: Light) => string} getCategory
 * @property {Array} categoryExpression
 * @property {(light: Light) => boolean} [hasWarning]
 * @property {Array} [warningExpression]
 */

/** @returns {MapView} */
export function createFaultsView() {
  return {
    name: 'faults',
    categories: ['open', 'in_progress', 'none'],
    workCategories: ['open', 'in_progress'],
    isWorkSparse: true,
    getCategory: (light) => light.faultState,
    categoryExpression: buildStateExpression('faultState'),
  };
}

/**
 * @param {string} sinceIso A timestamp in `toISOString` format. Times are compared as text, because
 *   Android narrows the numbers in an expression to 32-bit floats.
 * @returns {MapView}
 */
export function createTorqueView(sinceIso) {
  const isExempt = ['!=', buildStateExpression('torqueNever'), ''];
  const isTorqued = ['>=', buildStateExpression('lastTorqueAt'), sinceIso];
  return {
    name: 'torque',
    categories: ['due', 'torqued', 'never'],
    workCategories: ['due'],
    isWorkSparse: false,
    getCategory: (light) => getTorqueStatus(light, sinceIso),
    categoryExpression: ['case', isExempt, 'never', isTorqued, 'torqued', 'due'],
    hasWarning: (light) => light.torqueWarning !== null,
    warningExpression: ['!=', buildStateExpression('torqueWarning'), ''],
  };
}

/**
 * @param {{overdueBefore: string, dueSoonBefore: string}} thresholds
 * @returns {MapView}
 */
export function createInspectionView(thresholds) {
  const lastInspectedAt = buildStateExpression('lastInspectedAt');
  const isOverdue = ['<', lastInspectedAt, thresholds.overdueBefore];
  const isDueSoon = ['<', lastInspectedAt, thresholds.dueSoonBefore];
  return {
    name: 'inspection',
    categories: ['overdue', 'due_soon', 'current'],
    workCategories: ['overdue'],
    isWorkSparse: false,
    getCategory: (light) => getInspectionStatus(light, thresholds),
    categoryExpression: ['case', isOverdue, 'overdue', isDueSoon, 'due_soon', 'current'],
  };
}

/** Returns whether `view` draws `light` enlarged and ringed. */
export function isHighlighted(light, view) {
  return view.workCategories.includes(view.getCategory(light)) || Boolean(view.hasWarning?.(light));
}

/**
 * Counts the lights in each category of `view`. The counts add up to `lights.length`; in a view with
 * warnings, `warning` is counted on top.
 *
 * @returns {Record<string, number>} Its keys are in legend order.
 */
export function countLights(lights, { categories, getCategory, hasWarning }) {
  const counts = Object.fromEntries(categories.map((category) => [category, 0]));
  for (const light of lights) counts[getCategory(light)] += 1;
  return hasWarning ? { ...counts, warning: lights.filter(hasWarning).length } : counts;
}
