import { isFoundOnRound } from './checklist';

test.each([
  ['2027-01-09T10:00:00.000Z', true],
  ['2027-01-09T10:00:01.000Z', false],
])('a fault reported at %s belongs to the round of the evening before: %s', (reportedAt, expected) => {
  const progress = { startedAt: '2027-01-08T22:00:00.000Z', steps: [] };
  expect(isFoundOnRound({ reportedBy: 'user', reportedAt }, { progress, userId: 'user' })).toBe(expected);
});
