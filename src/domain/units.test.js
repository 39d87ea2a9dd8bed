import { convertFromNm, convertToNm, formatTorqueInput, parseDecimal } from './units';

describe('convertToNm', () => {
  it.each([
    [40.5, 'Nm', 40.5],
    [30, 'lbfFt', 40.675],
    [185, 'lbfIn', 20.902],
  ])('converts %d %s to %d', (value, unit, expected) => {
    expect(convertToNm(value, unit)).toBe(expected);
  });
});

describe('convertFromNm', () => {
  it.each([
    ['Nm', 40],
    ['lbfFt', 29.502],
    ['lbfIn', 354.03],
  ])('converts 40 N·m to %s', (unit, expected) => {
    expect(convertFromNm(40, unit)).toBeCloseTo(expected, 3);
  });
});

describe('parseDecimal', () => {
  it.each([
    ['40', 40],
    ['40.5', 40.5],
    ['40,5', 40.5],
    [' 40.5 ', 40.5],
    ['40.', 40],
    [',5', 0.5],
    ['-3', -3],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '.', '4,0,5', '1,000.5', '40abc', '4 0', '1e2', '0x10', 'Infinity'])(
    'rejects "%s"',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('formatTorqueInput', () => {
  it.each([
    [40.125, 'Nm', '40.125'],
    [40.675, 'lbfFt', '30'],
    [20.902, 'lbfIn', '185'],
  ])('gives back what was typed for %d N·m in %s', (torqueNm, unit, expected) => {
    expect(formatTorqueInput(torqueNm, unit)).toBe(expected);
  });
});
