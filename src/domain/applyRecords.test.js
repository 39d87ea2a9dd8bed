import { createLight } from '@dev/fakes/server/createLight';

import warningCases from '../../contract/torque-warning.json';
import { applyRecords } from './applyRecords';

const MONDAY = '2027-01-04T02:00:00.000Z';
const TUESDAY = '2027-01-05T02:00:00.000Z';

function applyTorques(lightOverrides, ...actions) {
  const records = actions.map((action) => ({
    kind: 'action',
    body: { type: 'torque', createdAt: TUESDAY, torqueNm: 41, boltsChecked: 6, ...action },
  }));
  return applyRecords({ light: Object.freeze(createLight(lightOverrides)), faults: [] }, records).light;
}

describe('applyRecords', () => {
  it('returns the same state when there is no record', () => {
    const state = { light: createLight(), faults: [] };

    expect(applyRecords(state, [])).toBe(state);
  });

  it.each(['torque', 'retorque'])('sets the last torque from a %s in range', (type) => {
    expect(applyTorques({}, { type })).toMatchObject({ lastTorqueAt: TUESDAY, lastTorqueNm: 41 });
  });

  it('keeps the last torque after a torque out of range', () => {
    const light = applyTorques({ lastTorqueAt: MONDAY, lastTorqueNm: 39 }, { torqueNm: 50 });

    expect(light).toMatchObject({ lastTorqueAt: MONDAY, lastTorqueNm: 39, lastTorqueAttemptAt: TUESDAY });
  });

  it('keeps a newer torque when an older one is applied late', () => {
    const light = applyTorques({}, { torqueNm: 42 }, { createdAt: MONDAY, torqueNm: 38 });

    expect(light).toMatchObject({ lastTorqueAt: TUESDAY, lastTorqueNm: 42 });
  });

  it('changes nothing when the light already reflects the records', () => {
    const actions = [{ createdAt: MONDAY }, { torqueNm: 50 }];
    const light = applyTorques({}, ...actions);

    expect(applyTorques(light, ...actions)).toEqual(light);
  });

  it('takes the later record of two with the same time', () => {
    expect(applyTorques({}, { torqueNm: 42 }, { torqueNm: 38 }).lastTorqueNm).toBe(38);
  });
});

describe('the torque warning', () => {
  it.each(warningCases)(
    'is $expected: $name',
    ({ requiredTorqueNm, boltCount, torqueNm, boltsChecked, expected }) => {
      const light = applyTorques({ requiredTorqueNm, boltCount }, { torqueNm, boltsChecked });

      expect(light.torqueWarning).toBe(expected);
    },
  );

  it('is cleared by a later complete torque', () => {
    expect(applyTorques({}, { createdAt: MONDAY, torqueNm: 50 }, { torqueNm: 41 }).torqueWarning).toBeNull();
  });

  it('is kept when an older complete torque is applied late', () => {
    const light = applyTorques({}, { torqueNm: 50 }, { createdAt: MONDAY, torqueNm: 41 });

    expect(light).toMatchObject({ lastTorqueNm: 41, torqueWarning: 'out_of_range' });
  });

  it('is unit_replaced when the latest torque came before a replace', () => {
    expect(applyTorques({ lastReplacedAt: TUESDAY }, { createdAt: MONDAY }).torqueWarning).toBe(
      'unit_replaced',
    );
  });
});
