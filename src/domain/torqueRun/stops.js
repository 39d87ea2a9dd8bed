import { getDistanceMetres } from '../map/nearestLights';
import { isRecordStep } from './runState';
import { meetsRequirement } from './wrench';

// The widest standard spacing is 60 m, between runway edge lights.
const MAX_SPACING_METRES = 65;
// A missed neighbour doubles the spacing.
const MAX_SPACING_RATIO = 1.8;
const MIN_JUMP_METRES = 10;
const RECENT_STEP_COUNT = 6;
const MAX_IDLE_MS = 2 * 3_600_000;

/** Returns how far `step` moved along `route`, or null when either of its lights is missing. */
export function getStepMetres(route, { index, nextIndex }) {
  return route[index] && route[nextIndex] ? getDistanceMetres(route[index], route[nextIndex]) : null;
}

/** Whether the current light may not be the next fitting on the ground, which is where an engineer would go. */
function isJump({ route, steps }) {
  const step = steps.at(-1);
  if (!step) return false;
  const metres = getStepMetres(route, step);
  if (metres === null || metres > MAX_SPACING_METRES || Math.abs(step.nextIndex - step.index) > 1)
    return true;
  const [origin, target] = [route[step.index], route[step.nextIndex]];
  if (origin.lightRowIndex !== null && origin.lightRowId === target.lightRowId) {
    return Math.abs(origin.lightRowIndex - target.lightRowIndex) > 1;
  }
  const recentSpacings = steps
    .slice(-RECENT_STEP_COUNT - 1, -1)
    .map((recentStep) => getStepMetres(route, recentStep))
    .filter((spacing) => spacing > 0 && spacing <= MAX_SPACING_METRES);
  return (
    recentSpacings.length > 0 &&
    metres > Math.max(MIN_JUMP_METRES, MAX_SPACING_RATIO * Math.max(...recentSpacings))
  );
}

function isIdle({ startedAt, state, steps }, time) {
  const timestamps = [startedAt, state.wrenchSetAt, steps.findLast(isRecordStep)?.createdAt];
  return timestamps.filter(Boolean).every((timestamp) => time - Date.parse(timestamp) > MAX_IDLE_MS);
}

/**
 * Returns why one tap at `time` must not record the current light of `run`, or null.
 * @returns {'removed' | 'torqued' | 'done' | 'idle' | 'jump' | 'requirement' | null}
 */
export function getStopReason(run, time) {
  const light = run.route[run.currentIndex];
  const status = run.statuses[run.currentIndex];
  if (light === null || light.decommissionedAt !== null || light.torqueNever) return 'removed';
  if (isIdle(run, time)) return 'idle';
  if (status === 'dropped') return 'torqued';
  if (status === 'done') return 'done';
  if (isJump(run)) return 'jump';
  return meetsRequirement(run.state.setting, light) ? null : 'requirement';
}
