import { createLight } from '@dev/fakes/server/createLight';

import { getStopReason } from './stops';
import { createWrenchSetting } from './wrench';

const STARTED_AT = '2027-01-09T01:00:00.000Z';
const METRES_PER_DEGREE = 111_320;

/** Returns a run in which every light but the last is done. `metres` is a light's position along a line. */
function createRun(lights) {
  const route = lights.map(({ metres = 0, ...fields }) =>
    createLight({ lat: 0, lon: metres / METRES_PER_DEGREE, ...fields }),
  );
  const steps = route
    .slice(1)
    .map((_, index) => ({ index, nextIndex: index + 1, outcome: 'done', createdAt: STARTED_AT }));
  const setting = createWrenchSetting({ torque: '40', boltsChecked: 6 }, route[0], 'Nm');
  const statuses = [...steps.map(() => 'done'), 'pending'];
  return { route, steps, statuses, currentIndex: steps.length, startedAt: STARTED_AT, state: { setting } };
}

const getReason = (run, timestamp = STARTED_AT) => getStopReason(run, Date.parse(timestamp));

it.each([
  [null, 'even spacing', [0, 15, 30, 45]],
  [null, 'runway edge spacing', [0, 60, 120]],
  [null, 'the usual gap between barrettes', [0, 1.5, 30, 31.5, 60]],
  ['jump', 'a missing neighbour', [0, 15, 30, 60]],
  ['jump', 'a distant first step', [0, 240]],
])('is %p for %s', (expected, _name, positions) => {
  expect(getReason(createRun(positions.map((metres) => ({ metres }))))).toBe(expected);
});

it('stops where the register has a light in between', () => {
  expect(getReason(createRun([1, 3].map((lightRowIndex) => ({ lightRowId: 'R', lightRowIndex }))))).toBe(
    'jump',
  );
});

it('stops after passing over a light of the run', () => {
  expect(getReason({ ...createRun([{}, {}, {}]), steps: [{ index: 0, nextIndex: 2 }] })).toBe('jump');
});

it('stops at a light that the run has already torqued', () => {
  expect(getReason({ ...createRun([{}, {}]), currentIndex: 0 })).toBe('done');
});

it.each([
  ['requirement', null],
  [null, 40],
])('is %p at another kind of light when the required torque is %p', (expected, requiredTorqueNm) => {
  const run = createRun(
    ['runway_edge', 'stop_bar'].map((lightingSystem) => ({ lightingSystem, requiredTorqueNm })),
  );

  expect(getReason(run)).toBe(expected);
});

it.each([
  [null, '2027-01-09T03:00:00.000Z'],
  ['idle', '2027-01-09T03:01:00.000Z'],
])('is %p at %s after a last torque at 01:00', (expected, timestamp) => {
  expect(getReason(createRun([{}, {}]), timestamp)).toBe(expected);
});
