import { getCoverageKey, getSurfaceKind } from './coverage';

/**
 * What one tick confirms: one system of a runway, or a whole taxiway, whose systems are seen in one pass.
 * @typedef {object} ChecklistRow
 * @property {string} key
 * @property {'runway' | 'taxiway' | 'other'} kind
 * @property {string | null} surfaceDesignator
 * @property {import('./coverage').CoverageItem[]} items
 * @property {number} lightCount
 * @property {string | null} checkedAt Null unless every item is checked.
 */

const MAX_SHIFT_DURATION_MS = 12 * 60 * 60 * 1000;

/** A light has the same key as the row that it belongs to. */
export function getRowKey(lightOrItem) {
  return getSurfaceKind(lightOrItem) === 'taxiway'
    ? `taxiway:${lightOrItem.surfaceDesignator}`
    : getCoverageKey(lightOrItem);
}

/** @returns {ChecklistRow[]} */
export function createChecklist(coverage) {
  const rowsByKey = new Map();
  for (const item of coverage) {
    const key = getRowKey(item);
    const { surfaceDesignator, checkedAt = null } = item;
    const row = rowsByKey.get(key) ?? {
      key,
      kind: getSurfaceKind(item),
      surfaceDesignator,
      items: [],
      lightCount: 0,
      checkedAt,
    };
    rowsByKey.set(key, {
      ...row,
      items: [...row.items, item],
      lightCount: row.lightCount + item.lightCount,
      checkedAt: row.checkedAt && checkedAt,
    });
  }
  return [...rowsByKey.values()];
}

export function selectCheckedRows(rows) {
  return rows.filter(({ checkedAt }) => checkedAt !== null);
}

export function countCheckedRows(rows) {
  return selectCheckedRows(rows).length;
}

export function findLastCheckedRow(rows) {
  return selectCheckedRows(rows)
    .sort((first, second) => Date.parse(first.checkedAt) - Date.parse(second.checkedAt))
    .at(-1);
}

/** Searches from the row after `previousRow`, or from the first, and wraps around. */
export function findNextUncheckedRow(rows, previousRow) {
  const startIndex = rows.indexOf(previousRow) + 1;
  return [...rows.slice(startIndex), ...rows].find(({ checkedAt }) => checkedAt === null);
}

export function isAfterShift(timeMs, startedAt) {
  return timeMs - Date.parse(startedAt) > MAX_SHIFT_DURATION_MS;
}

/** Returns the coverage of a round in progress as it is recorded: an unticked item has no `checkedAt`. */
export function getRecordedCoverage({ setup, state }) {
  return setup.coverage.map((item) => ({
    ...item,
    checkedAt: state.checkTimesByRowKey[getRowKey(item)] ?? null,
  }));
}

/** A round finds the faults added from its map, and any other that its inspector reports on that shift. */
export function isFoundOnRound(fault, { progress, userId }) {
  return (
    progress.steps.some(({ faultId }) => faultId === fault.id) ||
    (fault.reportedBy === userId &&
      fault.reportedAt >= progress.startedAt &&
      !isAfterShift(Date.parse(fault.reportedAt), progress.startedAt))
  );
}
