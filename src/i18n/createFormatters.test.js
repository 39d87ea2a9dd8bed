import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const NOW = new Date(2027, 0, 9, 2, 0);

function createTestFormatters(torqueUnit = 'Nm') {
  const clock = { getTime: () => NOW.getTime() };
  return createFormatters({ t: createI18n('en-GB').t, language: 'en', torqueUnit, clock });
}

test.each([
  ['Nm', '40 N·m'],
  ['lbfFt', '29.5 lbf·ft'],
  ['lbfIn', '354.03 lbf·in'],
])('formats 40 N·m in %s as %s', (torqueUnit, expected) => {
  expect(createTestFormatters(torqueUnit).formatTorque(40)).toBe(expected);
});

test('formats a date without a time as that calendar day', () => {
  expect(createTestFormatters().formatDate('2021-03-01')).toBe('1 Mar 2021');
});

test.each([
  ['Today, 00:05', new Date(2027, 0, 9, 0, 5)],
  ['Yesterday, 23:55', new Date(2027, 0, 8, 23, 55)],
  ['6 Jan, 01:18', new Date(2027, 0, 6, 1, 18)],
  ['8 Oct 2026, 01:18', new Date(2026, 9, 8, 1, 18)],
])('formats a timestamp as %s', (expected, date) => {
  expect(createTestFormatters().formatDayAndTime(date.toISOString())).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [59, 'just now'],
  [120, '2 min ago'],
  [7200, '2 h ago'],
  [86_400, '1 day ago'],
])('formats %d elapsed seconds as %s', (seconds, expected) => {
  expect(createTestFormatters().formatElapsed(NOW.getTime() - seconds * 1000)).toBe(expected);
});
