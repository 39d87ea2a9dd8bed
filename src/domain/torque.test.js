import { createLight } from '@dev/fakes/server/createLight';

import rangeCases from '../../contract/torque-range.json';
import valueCases from '../../contract/torque-value.json';
import { getTorqueRange, getTorqueStatus, isTorqueInRange, isValidTorque } from './torque';

describe('isValidTorque', () => {
  it.each(valueCases)('is $expected for $name', ({ torqueNm, expected }) => {
    expect(isValidTorque(torqueNm)).toBe(expected);
  });
});

describe('isTorqueInRange', () => {
  it.each(rangeCases)('is $expected for $name', ({ torqueNm, requiredTorqueNm, expected }) => {
    expect(isTorqueInRange(torqueNm, requiredTorqueNm)).toBe(expected);
  });
});

describe('getTorqueRange', () => {
  it('returns exact bounds 10 % either side of the required torque', () => {
    expect(getTorqueRange(21)).toEqual({ minNm: 18.9, maxNm: 23.1 });
  });

  it('returns null without a required torque', () => {
    expect(getTorqueRange(null)).toBeNull();
  });
});

describe('getTorqueStatus', () => {
  it.each([
    ['torqued', 'torqued after the date', { lastTorqueAt: '2027-01-02T10:00:00.000Z' }],
    ['torqued', 'torqued at the start of the date', { lastTorqueAt: '2027-01-01T00:00:00.000Z' }],
    ['due', 'torqued 1 ms before the date', { lastTorqueAt: '2026-12-31T23:59:59.999Z' }],
    ['due', 'with no torque yet', { lastTorqueAt: null }],
    ['never', 'that is exempt', { torqueNever: true, lastTorqueAt: '2027-01-02T10:00:00.000Z' }],
  ])('is %s for a light %s', (expected, _name, overrides) => {
    expect(getTorqueStatus(createLight(overrides), '2027-01-01T00:00:00.000Z')).toBe(expected);
  });
});
