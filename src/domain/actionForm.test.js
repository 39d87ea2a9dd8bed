import { createLight } from '@dev/fakes/server/createLight';

import { createActionBody, createActionSchema, getInitialActionValues } from './actionForm';

const light = createLight({ id: 'light-1' });
const VALID_VALUES = { type: 'torque', torque: '41', boltsChecked: 6, note: '' };

function getErrors(overrides, torqueUnit = 'Nm') {
  return createActionSchema({ light, torqueUnit })
    .validate({ ...VALID_VALUES, ...overrides }, { abortEarly: false })
    .then(
      () => [],
      (error) => error.errors,
    );
}

describe('getInitialActionValues', () => {
  it("prefills the register's bolt count and never the torque", () => {
    expect(getInitialActionValues(light)).toMatchObject({ torque: '', boltsChecked: 6 });
  });

  it('assumes no bolt count when the register has none', () => {
    expect(getInitialActionValues(createLight({ boltCount: null })).boltsChecked).toBe(0);
  });
});

describe('createActionSchema', () => {
  it.each(['41', '40,5', '50', '500'])('accepts the torque "%s"', async (torque) => {
    expect(await getErrors({ torque })).toEqual([]);
  });

  it.each([
    ['', 'torqueRequired'],
    ['  ', 'torqueRequired'],
    ['40abc', 'torqueNotNumber'],
    ['4,0,5', 'torqueNotNumber'],
    ['0', 'torqueOutOfBounds'],
    ['0.0001', 'torqueOutOfBounds'],
    ['-41', 'torqueOutOfBounds'],
    ['500.1', 'torqueOutOfBounds'],
  ])('rejects the torque "%s" with %s', async (torque, expected) => {
    expect(await getErrors({ torque })).toEqual([expected]);
  });

  it('applies the maximum after converting to N·m', async () => {
    expect(await getErrors({ torque: '400' }, 'lbfFt')).toEqual(['torqueOutOfBounds']);
  });

  it('requires at least one checked bolt', async () => {
    expect(await getErrors({ boltsChecked: 0 })).toEqual(['boltsRequired']);
  });

  it('rejects a note over 2,000 characters', async () => {
    expect(await getErrors({ note: 'x'.repeat(2001) })).toEqual(['noteTooLong']);
  });
});

describe('createActionBody', () => {
  it('converts the torque to N·m and trims the note', () => {
    const values = { type: 'retorque', torque: '30', boltsChecked: 4, note: ' New washers\n' };

    expect(createActionBody(values, { light, torqueUnit: 'lbfFt' })).toEqual({
      lightId: 'light-1',
      type: 'retorque',
      torqueNm: 40.675,
      boltsChecked: 4,
      note: 'New washers',
    });
  });
});
