import { isRecordStep } from './runState';

const SAMPLE_SIZE = 10;

/**
 * Returns the recent time per light, or null before the second torque. It is a median, so a break does not count.
 * @param {{createdAt: string, outcome?: string}[]} steps
 */
export function getPaceMs(steps) {
  const times = steps
    .filter(isRecordStep)
    .slice(-SAMPLE_SIZE)
    .map(({ createdAt }) => Date.parse(createdAt));
  const intervals = times.slice(1).map((time, index) => time - times[index]);
  return intervals.sort((first, second) => first - second)[Math.floor((intervals.length - 1) / 2)] ?? null;
}
