import { createLight } from '@dev/fakes/server/createLight';

import warningCases from '../../contract/torque-warning.json';
import { applyRecords } from './applyRecords';

const MONDAY = '2027-01-04T02:00:00.000Z';
const TUESDAY = '2027-01-05T02:00:00.000Z';

function applyActions(lightOverrides, ...actions) {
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
    expect(applyActions({}, { type })).toMatchObject({ lastTorqueAt: TUESDAY, lastTorqueNm: 41 });
  });

  it('keeps the last torque after a torque out of range', () => {
    const light = applyActions({ lastTorqueAt: MONDAY, lastTorqueNm: 39 }, { torqueNm: 50 });

    expect(light).toMatchObject({ lastTorqueAt: MONDAY, lastTorqueNm: 39, lastTorqueAttemptAt: TUESDAY });
  });

  it('keeps a newer torque when an older one is applied late', () => {
    const light = applyActions({}, { torqueNm: 42 }, { createdAt: MONDAY, torqueNm: 38 });

    expect(light).toMatchObject({ lastTorqueAt: TUESDAY, lastTorqueNm: 42 });
  });

  it('changes nothing when the light already reflects the records', () => {
    const actions = [{ createdAt: MONDAY }, { torqueNm: 50 }];
    const light = applyActions({}, ...actions);

    expect(applyActions(light, ...actions)).toEqual(light);
  });

  it('takes the later record of two with the same time', () => {
    expect(applyActions({}, { torqueNm: 42 }, { torqueNm: 38 }).lastTorqueNm).toBe(38);
  });
});

describe('the torque warning', () => {
  it.each(warningCases)(
    'is $expected: $name',
    ({ requiredTorqueNm, boltCount, torqueNm, boltsChecked, expected }) => {
      const light = applyActions({ requiredTorqueNm, boltCount }, { torqueNm, boltsChecked });

      expect(light.torqueWarning).toBe(expected);
    },
  );

  it('is cleared by a later complete torque', () => {
    expect(applyActions({}, { createdAt: MONDAY, torqueNm: 50 }, { torqueNm: 41 }).torqueWarning).toBeNull();
  });

  it('is kept when an older complete torque is applied late', () => {
    const light = applyActions({}, { torqueNm: 50 }, { createdAt: MONDAY, torqueNm: 41 });

    expect(light).toMatchObject({ lastTorqueNm: 41, torqueWarning: 'out_of_range' });
  });

  it('is unit_replaced when the latest torque came before a replace', () => {
    expect(applyActions({ lastReplacedAt: TUESDAY }, { createdAt: MONDAY }).torqueWarning).toBe(
      'unit_replaced',
    );
  });
});

describe('a replace', () => {
  it('keeps the newer serial when an older replace is applied late', () => {
    const light = applyActions(
      {},
      { type: 'replace', newSerial: 'B' },
      { type: 'replace', newSerial: 'A', createdAt: MONDAY },
    );

    expect(light).toMatchObject({ serial: 'B', lastReplacedAt: TUESDAY });
  });

  it.each([
    ['unit_replaced', MONDAY],
    [null, null],
  ])('sets the torque warning to %p when the last torque was at %p', (expected, lastTorqueAt) => {
    expect(applyActions({ lastTorqueAt }, { type: 'replace', newSerial: 'B' }).torqueWarning).toBe(expected);
  });
});

describe('a fault handled entirely offline', () => {
  const records = [
    { kind: 'fault', body: { id: 'fault-1', category: 'dim', photoKeys: ['photo-1'] } },
    { kind: 'action', body: { id: 'action-1', type: 'repair', resolvesFault: false } },
    { kind: 'action', body: { id: 'action-2', type: 'repair', resolvesFault: true } },
    { kind: 'fault_reopen', body: { id: 'reopen-1' } },
    { kind: 'action', body: { id: 'action-3', type: 'repair', resolvesFault: true } },
    { kind: 'fault_close', body: { id: 'close-1' } },
  ].map(({ kind, body }) => ({
    kind,
    syncState: 'pending',
    body: { faultId: 'fault-1', createdAt: MONDAY, ...body },
  }));
  const applyFirst = (recordCount) =>
    applyRecords({ light: createLight(), faults: [] }, records.slice(0, recordCount));

  it.each([
    [1, 'open', 'open'],
    [2, 'in_progress', 'in_progress'],
    [3, 'resolved', 'none'],
    [4, 'open', 'open'],
    [6, 'closed', 'none'],
  ])('after %d records is %s', (recordCount, status, faultState) => {
    expect(applyFirst(recordCount)).toMatchObject({
      light: { faultState },
      faults: [{ status, photoKeys: ['photo-1'], syncState: 'pending' }],
    });
  });

  it('gains no event when its records are applied a second time', () => {
    const state = applyFirst(4);

    expect(applyRecords(state, records.slice(0, 4))).toEqual(state);
  });
});
