import { createLight } from '@dev/fakes/server/createLight';

import { deriveRunState, findContinuation, findNextIndex } from './runState';

const TORQUED = { lastTorqueAt: '2027-01-02T00:00:00.000Z' };

describe('deriveRunState', () => {
  it.each([
    ['pending', undefined, {}],
    ['done', 'done', TORQUED],
    ['partial', 'done', { ...TORQUED, torqueWarning: 'bolts_unchecked' }],
    ['refused', 'done', {}],
    ['out_of_range', 'out_of_range', {}],
    ['dropped', undefined, TORQUED],
    ['dropped', 'skipped', TORQUED],
    ['dropped', undefined, { torqueNever: true }],
    ['dropped', undefined, { decommissionedAt: '2027-01-02T00:00:00.000Z' }],
    ['dropped', undefined, null],
  ])('gives the status %s for the outcome %s and the light %j', (expected, outcome, overrides) => {
    const setup = { lightIds: ['light-1'], since: '2027-01-01T00:00:00.000Z', startIndex: 0 };
    const steps = [{ index: 0, nextIndex: null, outcome }];

    expect(deriveRunState({ setup, steps }, () => overrides && createLight(overrides)).statuses).toEqual([
      expected,
    ]);
  });
});

describe('findNextIndex', () => {
  it.each([
    [0, false, 3],
    [3, false, null],
    [3, true, 0],
    [0, true, null],
  ])('from %d with isReversed=%p is %p', (index, isReversed, expected) => {
    expect(findNextIndex(['pending', 'dropped', 'skipped', 'pending'], index, isReversed)).toBe(expected);
  });
});

describe('findContinuation', () => {
  it('turns back for the lights behind the first one', () => {
    expect(findContinuation(['pending', 'pending', 'done', 'done'], 3, false)).toEqual({
      nextIndex: 1,
      isReversed: true,
    });
  });
});
