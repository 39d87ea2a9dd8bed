import { createLight } from '@dev/fakes/server/createLight';

import {
  convertActionDraft,
  createActionBody,
  createActionSchema,
  getInitialActionValues,
} from './actionForm';

const light = createLight({ id: 'light-1' });
const CONTEXT = { light, faults: [{ id: 'fault-1', category: 'loose' }], torqueUnit: 'Nm' };
const VALID_VALUES = { type: 'torque', torque: '41', boltsChecked: 6, note: '' };

function getErrors(overrides, contextOverrides) {
  return createActionSchema({ ...CONTEXT, ...contextOverrides })
    .validate({ ...VALID_VALUES, ...overrides }, { abortEarly: false })
    .then(
      () => [],
      (error) => error.errors,
    );
}

describe('getInitialActionValues', () => {
  it("prefills the register's bolt count and never the torque", () => {
    expect(getInitialActionValues(CONTEXT)).toMatchObject({ torque: '', boltsChecked: 6 });
  });

  it('suggests a retorque for a loose light, and leaves resolving to the engineer', () => {
    expect(getInitialActionValues(CONTEXT, 'fault-1')).toMatchObject({
      type: 'retorque',
      faultId: 'fault-1',
      resolvesFault: false,
    });
  });

  it('assumes no bolt count when the register has none', () => {
    expect(getInitialActionValues({ ...CONTEXT, light: createLight({ boltCount: null }) }).boltsChecked).toBe(
      0,
    );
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
    expect(await getErrors({ torque: '400' }, { torqueUnit: 'lbfFt' })).toEqual(['torqueOutOfBounds']);
  });

  it('requires at least one checked bolt', async () => {
    expect(await getErrors({ boltsChecked: 0 })).toEqual(['boltsRequired']);
  });

  it.each([
    ['serialRequired', { type: 'replace', newSerial: ' ' }],
    ['serialUnchanged', { type: 'replace', newSerial: ' sn-001' }],
    ['serialTooLong', { type: 'replace', newSerial: 'x'.repeat(101) }],
    ['repairNoteRequired', { type: 'repair', note: ' ' }],
  ])('reports %s and ignores the hidden torque', async (expected, values) => {
    expect(await getErrors({ torque: '', ...values })).toEqual([expected]);
  });

  it('rejects a note over 2,000 characters', async () => {
    expect(await getErrors({ note: 'x'.repeat(2001) })).toEqual(['noteTooLong']);
  });
});

describe('createActionBody', () => {
  it('leaves out what was entered for another type', () => {
    expect(
      createActionBody({ ...VALID_VALUES, type: 'replace', newSerial: ' VX-2 ' }, CONTEXT),
    ).toMatchObject({ torqueNm: null, boltsChecked: null, newSerial: 'VX-2', previousSerial: 'SN-001' });
  });

  it('takes the previous serial from before a replace that was queued later', () => {
    const context = {
      ...CONTEXT,
      light: createLight({ serial: 'C' }),
      editedBody: { type: 'repair' },
      laterBodies: [{ type: 'replace', previousSerial: 'A', newSerial: 'C' }],
    };

    expect(
      createActionBody({ ...VALID_VALUES, type: 'replace', newSerial: 'B' }, context).previousSerial,
    ).toBe('A');
  });

  it('drops a link to a fault that no longer exists', () => {
    expect(
      createActionBody({ ...VALID_VALUES, faultId: 'fault-2', resolvesFault: true }, CONTEXT),
    ).toMatchObject({ faultId: null, resolvesFault: false });
  });

  it('converts the torque to N·m and trims the note', () => {
    const values = { type: 'retorque', torque: '30', boltsChecked: 4, note: ' New washers\n' };

    expect(createActionBody(values, { ...CONTEXT, torqueUnit: 'lbfFt' })).toMatchObject({
      lightId: 'light-1',
      type: 'retorque',
      torqueNm: 40.675,
      boltsChecked: 4,
      note: 'New washers',
    });
  });
});

describe('convertActionDraft', () => {
  it.each([
    ['30', 'lbfFt', '22.127'],
    ['30,', 'Nm', '30,'],
    ['600', 'lbfIn', ''],
  ])('turns "%s" typed in N·m into %s as "%s"', (torque, torqueUnit, expected) => {
    expect(convertActionDraft({ torque, torqueUnit: 'Nm' }, torqueUnit)).toEqual({
      torque: expected,
      torqueUnit,
    });
  });
});
