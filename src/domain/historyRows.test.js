import { createHistoryRows } from './historyRows';

const ENTRIES = [
  { id: 'a', kind: 'action', occurredAt: new Date(2027, 0, 9, 2, 10).toISOString() },
  { id: 'b', kind: 'action', occurredAt: new Date(2027, 0, 9, 0, 0).toISOString() },
  { id: 'c', kind: 'action', occurredAt: new Date(2027, 0, 8, 23, 59).toISOString() },
];

test('entries are grouped at local midnight, after a row with their count', () => {
  const rows = createHistoryRows(ENTRIES, { hasMore: false });

  expect(rows.map((row) => row.entryCount ?? row.entry.id)).toEqual([2, 'a', 'b', 1, 'c']);
});

test('the last entry of each day is marked', () => {
  const rows = createHistoryRows(ENTRIES, { hasMore: false });

  expect(rows.filter((row) => row.isLast).map((row) => row.entry.id)).toEqual(['b', 'c']);
});

test('only the oldest day is partial while more pages exist', () => {
  const rows = createHistoryRows(ENTRIES, { hasMore: true });

  expect(rows.filter((row) => row.type === 'day').map((row) => row.isPartial)).toEqual([false, true]);
});
