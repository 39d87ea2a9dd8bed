import { getInspectionStatus, getInspectionThresholds } from './inspectionDue';

const THRESHOLDS = getInspectionThresholds(new Date(2027, 0, 31, 12), 30);

test.each([
  ['was due yesterday', new Date(2026, 11, 31, 23, 59), 'overdue'],
  ['is due today', new Date(2027, 0, 1, 0, 0), 'due_soon'],
  ['is due in 7 days', new Date(2027, 0, 8, 23, 59), 'due_soon'],
  ['is due in 8 days', new Date(2027, 0, 9, 0, 0), 'current'],
])('classifies a light that %s', (name, inspectedAt, expectedStatus) => {
  expect(getInspectionStatus({ lastInspectedAt: inspectedAt.toISOString() }, THRESHOLDS)).toBe(
    expectedStatus,
  );
});

test('a light that was never inspected is overdue', () => {
  expect(getInspectionStatus({ lastInspectedAt: null }, THRESHOLDS)).toBe('overdue');
});
