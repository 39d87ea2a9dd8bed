import { getStartOfDay } from './map/viewDates';

function groupByDay(entries) {
  const groups = [];
  for (const entry of entries) {
    if (groups.length === 0 || entry.occurredAt < groups.at(-1).day) {
      groups.push({ day: getStartOfDay(entry.occurredAt), entries: [] });
    }
    groups.at(-1).entries.push(entry);
  }
  return groups;
}

/**
 * Returns list rows in which each local day's entries follow a heading row.
 *
 * @param {object[]} entries Newest first.
 * @param {{hasMore: boolean}} options With `hasMore`, the oldest day's `entryCount` is only a lower bound.
 */
export function createHistoryRows(entries, { hasMore }) {
  return groupByDay(entries).flatMap(({ day, entries: dayEntries }, dayIndex, groups) => [
    {
      type: 'day',
      key: day,
      day,
      entryCount: dayEntries.length,
      isPartial: hasMore && dayIndex === groups.length - 1,
    },
    ...dayEntries.map((entry) => ({
      type: 'entry',
      key: `${entry.kind}:${entry.id}`,
      entry,
      isLast: entry === dayEntries.at(-1),
    })),
  ]);
}
