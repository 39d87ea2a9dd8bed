import { getStartOfDay } from './viewDates';

const DUE_SOON_DAY_COUNT = 7;

/**
 * Returns the inspection times before which a light is overdue, or due within 7 days, at `time`.
 * A light is due `intervalDays` after its last inspection, and overdue from the next day.
 */
export function getInspectionThresholds(time, intervalDays) {
  return {
    overdueBefore: getStartOfDay(time, intervalDays),
    dueSoonBefore: getStartOfDay(time, intervalDays - DUE_SOON_DAY_COUNT - 1),
  };
}

/** @returns {'overdue' | 'due_soon' | 'current'} A light that was never inspected is overdue. */
export function getInspectionStatus({ lastInspectedAt }, { overdueBefore, dueSoonBefore }) {
  if (lastInspectedAt === null || lastInspectedAt < overdueBefore) return 'overdue';
  return lastInspectedAt < dueSoonBefore ? 'due_soon' : 'current';
}
