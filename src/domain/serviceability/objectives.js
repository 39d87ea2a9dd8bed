// The maintenance objectives of Regulation (EU) 139/2014, ADR.OPS.C.015 (b).

/**
 * @typedef {object} Objective
 * @property {string} paragraph
 * @property {number} [minPercent] The minimum share of serviceable lights.
 * @property {number} [maxOutCount]
 * @property {'forbidden' | 'within_barrette' | 'unrestricted'} adjacency Where two adjacent lights may be out.
 */

export const APPROACH_SYSTEMS = ['approach_inner', 'approach_outer'];

/** By operation, most demanding first. A key of `minPercents` is a lighting system, or both approach parts. */
export const RUNWAY_OBJECTIVES = {
  cat_ii_iii: {
    paragraph: '(b)(1)–(3)',
    adjacency: 'within_barrette',
    minPercents: {
      approach_inner: 95,
      approach_outer: 85,
      runway_centerline: 95,
      threshold: 95,
      runway_edge: 95,
      touchdown_zone: 90,
      runway_end: 75,
    },
  },
  cat_i: {
    paragraph: '(b)(6)',
    adjacency: 'forbidden',
    minPercents: { approach: 85, threshold: 85, runway_edge: 85, runway_end: 85 },
  },
  takeoff_low_rvr: {
    paragraph: '(b)(7)',
    adjacency: 'forbidden',
    minPercents: { runway_centerline: 95, runway_edge: 95, runway_end: 75 },
  },
  takeoff: { paragraph: '(b)(8)', adjacency: 'forbidden', minPercents: { runway_edge: 85, runway_end: 85 } },
};

/** By lighting system. Each designator is assessed alone, whatever the runway operations are. */
export const STANDALONE_OBJECTIVES = {
  stop_bar: { paragraph: '(b)(4)', adjacency: 'forbidden', maxOutCount: 2 },
  taxiway_centerline: { paragraph: '(b)(5)', adjacency: 'forbidden' },
  papi: { paragraph: '(b)(9)', adjacency: 'unrestricted', minPercent: 100 },
};

export const SYSTEMS_WITHOUT_OBJECTIVE = ['taxiway_edge', 'other'];

/** Returns how many of `lightCount` lights may be out, or null when the objective sets no number. */
export function getAllowedOutCount({ minPercent, maxOutCount = null }, lightCount) {
  return minPercent === undefined ? maxOutCount : Math.floor((lightCount * (100 - minPercent)) / 100);
}
