import { getTorqueStatus } from '../torque';

/** @typedef {import('@services/api/types').Light} Light */
/** @typedef {'pending' | 'done' | 'partial' | 'out_of_range' | 'skipped' | 'refused' | 'dropped'} RunStatus */

/**
 * One tap that moved the run on. The light on screen is the latest step's `nextIndex`, so it changes only
 * when the engineer acts, never because a colleague's record arrives.
 * @typedef {object} RunStep
 * @property {number} index The position in the route at which it was taken.
 * @property {number | null} nextIndex Null shows the summary.
 * @property {'done' | 'out_of_range' | 'skipped'} [outcome] Absent when the engineer only moved.
 */

/**
 * @typedef {object} RunState
 * @property {(Light | null)[]} route In walking order. Null for a light that has left the register.
 * @property {RunStatus[]} statuses
 * @property {Record<RunStatus, number>} counts
 * @property {number | null} currentIndex
 */

export const TORQUE_RUN_KIND = 'torque_run';

function getRunStatus(light, outcome, since) {
  const isDue = light !== null && light.decommissionedAt === null && getTorqueStatus(light, since) === 'due';
  if (outcome === 'done' && isDue) return 'refused';
  if (outcome === 'done') return light?.torqueWarning === 'bolts_unchecked' ? 'partial' : 'done';
  return isDue ? (outcome ?? 'pending') : 'dropped';
}

/**
 * @param {{setup: {lightIds: string[], since: string, startIndex: number}, steps: RunStep[]}} progress
 * @param {(lightId: string) => Light | null} getLight
 * @returns {RunState}
 */
export function deriveRunState({ setup, steps }, getLight) {
  const outcomesByIndex = {};
  for (const { index, outcome } of steps) {
    if (outcome) outcomesByIndex[index] = outcome;
  }
  const route = setup.lightIds.map(getLight);
  const statuses = route.map((light, index) => getRunStatus(light, outcomesByIndex[index], setup.since));
  const counts = { pending: 0, done: 0, partial: 0, out_of_range: 0, skipped: 0, refused: 0, dropped: 0 };
  for (const status of statuses) counts[status] += 1;
  return {
    route,
    statuses,
    counts,
    currentIndex: steps.length > 0 ? steps.at(-1).nextIndex : setup.startIndex,
  };
}

/** Returns the first pending index after `index` in the walking direction, or null at the end of the route. */
export function findNextIndex(statuses, index, isReversed) {
  const nextIndex = isReversed
    ? statuses.slice(0, index).lastIndexOf('pending')
    : statuses.indexOf('pending', index + 1);
  return nextIndex === -1 ? null : nextIndex;
}

/** Returns where a run that stopped at `index` goes on: there, further ahead, or else back the other way. */
export function findContinuation(statuses, index, isReversed) {
  const nextIndex = statuses[index] === 'pending' ? index : findNextIndex(statuses, index, isReversed);
  if (nextIndex !== null) return { nextIndex, isReversed };
  return { nextIndex: findNextIndex(statuses, index, !isReversed), isReversed: !isReversed };
}

export function isRecordStep({ outcome }) {
  return outcome === 'done' || outcome === 'out_of_range';
}

/** A run is also over when a colleague has torqued the light on screen, and it was the last one left. */
export function isRunOver({ currentIndex, statuses, counts }) {
  return currentIndex === null || (statuses[currentIndex] === 'dropped' && counts.pending === 0);
}
