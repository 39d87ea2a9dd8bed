import serialCases from '../../contract/serial.json';
import { isSameSerial } from './actions';

describe('isSameSerial', () => {
  it.each(serialCases)('is $expected for $name', ({ newSerial, previousSerial, expected }) => {
    expect(isSameSerial(newSerial, previousSerial)).toBe(expected);
  });
});
