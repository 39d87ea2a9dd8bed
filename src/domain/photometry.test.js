import { getPhotometricResult, isReadingFromPreviousUnit } from './photometry';

describe('getPhotometricResult', () => {
  test.each([
    [2500, 2500, 'pass'],
    [2499, 2500, 'fail'],
    [0, 2500, 'fail'],
    [null, 2500, 'no_data'],
    [2500, null, 'no_minimum'],
  ])('%p cd against a minimum of %p is %s', (lastIntensityCd, photometricMinCd, expected) => {
    expect(getPhotometricResult({ lastIntensityCd, photometricMinCd })).toBe(expected);
  });
});

describe('isReadingFromPreviousUnit', () => {
  const lastReplacedAt = new Date(2027, 0, 6, 2, 14).toISOString();

  test.each([
    ['2027-01-05', true],
    ['2027-01-06', true],
    ['2027-01-07', false],
    [null, true],
  ])('a reading dated %p against a replacement on 6 January gives %p', (photometricDate, expected) => {
    expect(isReadingFromPreviousUnit({ lastIntensityCd: 900, photometricDate, lastReplacedAt })).toBe(
      expected,
    );
  });

  test('a light that was never replaced has no previous unit', () => {
    const light = { lastIntensityCd: 900, photometricDate: '2027-01-05', lastReplacedAt: null };
    expect(isReadingFromPreviousUnit(light)).toBe(false);
  });
});
