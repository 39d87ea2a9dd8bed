import {
  CLEARED_HISTORY_FILTERS,
  createHistoryQuery,
  DEFAULT_HISTORY_FILTERS,
  getDayRange,
  selectPeriod,
} from './historyFilters';

const NOW = new Date(2027, 0, 9, 2, 10).getTime();
const getJanuaryMidnight = (day) => new Date(2027, 0, day).toISOString();

test('the last 7 days run from midnight six days ago to the coming midnight', () => {
  expect(createHistoryQuery(DEFAULT_HISTORY_FILTERS, NOW)).toEqual({
    from: getJanuaryMidnight(3),
    to: getJanuaryMidnight(10),
  });
});

test('a custom period includes the whole of its last day', () => {
  const customDays = { firstDay: getJanuaryMidnight(2), lastDay: getJanuaryMidnight(4) };

  expect(createHistoryQuery({ ...DEFAULT_HISTORY_FILTERS, period: 'custom', customDays }, NOW)).toEqual({
    from: getJanuaryMidnight(2),
    to: getJanuaryMidnight(5),
  });
});

test('cleared filters and a blank search give no parameters', () => {
  expect(createHistoryQuery({ ...CLEARED_HISTORY_FILTERS, searchText: ' ' }, NOW)).toEqual({});
});

test.each([
  [1, 9],
  ['all', 3],
])('after the period %p, a custom period starts on %i January', (period, expectedDay) => {
  const filters = selectPeriod({ ...DEFAULT_HISTORY_FILTERS, period }, 'custom', NOW);

  expect(getDayRange(filters, NOW)).toEqual({
    firstDay: getJanuaryMidnight(expectedDay),
    lastDay: getJanuaryMidnight(9),
  });
});
