import dayjs from 'dayjs';

export const DEFAULT_TORQUE_DAY_COUNT = 90;
export const TORQUE_PRESET_DAY_COUNTS = [0, 1, 30, 60, DEFAULT_TORQUE_DAY_COUNT];

/** Returns midnight in the device's time zone, `dayCount` calendar days before `time`, as an ISO timestamp. */
export function getStartOfDay(time, dayCount = 0) {
  return dayjs(time).subtract(dayCount, 'day').startOf('day').toISOString();
}
