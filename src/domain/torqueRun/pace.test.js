import { getPaceMs } from './pace';

function createSteps(...seconds) {
  return seconds.map((second) => ({ outcome: 'done', createdAt: new Date(second * 1000).toISOString() }));
}

it('has no pace after one light', () => {
  expect(getPaceMs(createSteps(0))).toBeNull();
});

it('leaves a break out of the pace', () => {
  expect(getPaceMs(createSteps(0, 40, 1240, 1280))).toBe(40_000);
});
