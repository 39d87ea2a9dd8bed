import { isCalibrationExpired } from './wrench';

it.each([
  [false, '2027-01-09', '2027-01-09T23:30'],
  [true, '2027-01-09', '2027-01-10T00:30'],
  [false, null, '2027-01-10T00:30'],
])('isCalibrationExpired is %p for the due date %p at local time %s', (expected, dueDate, time) => {
  expect(isCalibrationExpired(dueDate, Date.parse(time))).toBe(expected);
});
