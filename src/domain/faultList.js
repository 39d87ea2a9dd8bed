import { FAULT_SEVERITIES, FAULT_STATUSES } from './faults';
import { normalizeSearchText } from './map/lightFilter';

/** @typedef {import('@services/api/types').Fault} Fault */

const compareOldestFirst = (first, second) => Date.parse(first.reportedAt) - Date.parse(second.reportedAt);
const getSeverityRank = (fault) => FAULT_SEVERITIES.indexOf(fault.severity);

const COMPARATORS = {
  newest: (first, second) => compareOldestFirst(second, first),
  oldest: compareOldestFirst,
  // Within one severity, the fault that has waited longest comes first.
  severity: (first, second) =>
    getSeverityRank(second) - getSeverityRank(first) || compareOldestFirst(first, second),
};

export const FAULT_SORT_ORDERS = Object.keys(COMPARATORS);

/** @returns {Fault[]} A sorted copy of `faults`. */
export function sortFaults(faults, sortOrder) {
  return [...faults].sort(COMPARATORS[sortOrder]);
}

/** Returns the faults whose light code, category label or description contains `searchText`. */
export function searchFaults(faults, { searchText, getCategoryLabel }) {
  const query = normalizeSearchText(searchText);
  if (query === '') return faults;
  return faults.filter(({ lightCode, category, description }) =>
    normalizeSearchText([lightCode, getCategoryLabel(category), description].join('\n')).includes(query),
  );
}

/** @returns {Record<string, Fault[]>} An entry for every status. */
export function groupFaultsByStatus(faults) {
  return Object.fromEntries(
    FAULT_STATUSES.map((status) => [status, faults.filter((fault) => fault.status === status)]),
  );
}
