import * as fc from 'fast-check';

import { convertFromNm, convertToNm, parseDecimal, TORQUE_UNITS } from './units';

// Shrinking a long counterexample takes minutes.
fc.configureGlobal({ seed: 1, numRuns: 1000, endOnFailure: true });

const storedTorque = fc.integer({ min: 1, max: 500_000 }).map((thousandths) => thousandths / 1000);
const separator = fc.constantFrom('.', ',');
const digits = fc.stringMatching(/^\d{1,4}$/);

test('a number reads the same with a point or a comma', () => {
  fc.assert(
    fc.property(storedTorque, separator, (value, character) => {
      expect(parseDecimal(` ${String(value).replace('.', character)} `)).toBe(value);
    }),
  );
});

test('any text gives a finite number or null', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,eE+x -]*$/));
  fc.assert(
    fc.property(text, (input) => Number.isFinite(parseDecimal(input) ?? 0)),
    { examples: [['Infinity'], ['9'.repeat(400)]] },
  );
});

test('a foreign character between digits is refused, not cut off', () => {
  const character = fc.oneof(
    fc.constantFrom('e', 'x', ' ', '-', '_'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  fc.assert(
    fc.property(digits, character, digits, (before, inserted, after) => {
      fc.pre(!/[\d.,]/.test(inserted));
      expect(parseDecimal(before + inserted + after)).toBeNull();
    }),
  );
});

test('two separators are refused', () => {
  fc.assert(
    fc.property(fc.tuple(digits, separator, digits, separator, digits), (parts) => {
      expect(parseDecimal(parts.join(''))).toBeNull();
    }),
  );
});

test('a stored torque survives conversion to any unit and back', () => {
  fc.assert(
    fc.property(storedTorque, fc.constantFrom(...TORQUE_UNITS), (torqueNm, unit) => {
      expect(convertToNm(convertFromNm(torqueNm, unit), unit)).toBe(torqueNm);
    }),
  );
});
