import { summarizeBacklog } from './faultBacklog';

const NOW = Date.parse('2027-01-09T06:00:00.000Z');

function summarizeFault(overrides) {
  return summarizeBacklog(
    [{ status: 'open', severity: 'high', reportedAt: '2027-01-09T05:00:00.000Z', ...overrides }],
    NOW,
  );
}

test.each([
  ['2027-01-10T00:00:00.000Z', [1, 0, 0]],
  ['2027-01-08T06:00:01.000Z', [1, 0, 0]],
  ['2027-01-08T06:00:00.000Z', [0, 1, 0]],
  ['2027-01-02T06:00:01.000Z', [0, 1, 0]],
  ['2027-01-02T06:00:00.000Z', [0, 0, 1]],
])('a fault reported at %s has the age counts %j', (reportedAt, counts) => {
  expect(summarizeFault({ reportedAt }).rows[0]).toEqual({ severity: 'high', counts });
});

test.each([
  ['in_progress', 1],
  ['resolved', 0],
  ['closed', 0],
])('a fault that is %s counts as %i unresolved', (status, expectedCount) => {
  expect(summarizeFault({ status }).faults).toHaveLength(expectedCount);
});
