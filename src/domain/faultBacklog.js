import { sortFaults } from './faultList';
import { FAULT_SEVERITIES, isFaultUnresolved } from './faults';

const DAY_MS = 86_400_000;
const AGE_LIMITS_MS = { day: DAY_MS, week: 7 * DAY_MS, older: Infinity };

export const AGE_BANDS = Object.keys(AGE_LIMITS_MS);

/**
 * Summarises the unresolved ones of `faults` at `time`. Age runs from the first report, also after a reopen.
 *
 * @returns {{faults: import('@services/api/types').Fault[], rows: {severity: string, counts: number[]}[]}} Both
 *   start with the most severe. `counts` follows `AGE_BANDS`.
 */
export function summarizeBacklog(faults, time) {
  const unresolvedFaults = sortFaults(faults.filter(isFaultUnresolved), 'severity');
  const rows = [...FAULT_SEVERITIES]
    .reverse()
    .map((severity) => ({ severity, counts: AGE_BANDS.map(() => 0) }));
  for (const fault of unresolvedFaults) {
    const ageMs = time - Date.parse(fault.reportedAt);
    const bandIndex = AGE_BANDS.findIndex((band) => ageMs < AGE_LIMITS_MS[band]);
    rows.find(({ severity }) => severity === fault.severity).counts[bandIndex] += 1;
  }
  return { faults: unresolvedFaults, rows };
}
