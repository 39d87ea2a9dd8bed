import { createAirportState, createRow } from '@dev/testing/serviceabilityHelpers';

import { assessServiceability } from './assessServiceability';

/** Every second light is out, so that none are adjacent. */
function assessRow({ operation, system, lightCount, outCount }) {
  const lights = createRow(system === 'approach' ? 'approach_inner' : system, lightCount);
  const outCodes = Array.from({ length: outCount }, (_, index) => `L${2 * index + 1}`);
  return assessServiceability(createAirportState(lights, outCodes, operation)).elements.find(
    (element) => element.system === system,
  );
}

it.each([
  ['cat_ii_iii', 'approach_inner', 5],
  ['cat_ii_iii', 'approach_outer', 15],
  ['cat_ii_iii', 'runway_centerline', 5],
  ['cat_ii_iii', 'threshold', 5],
  ['cat_ii_iii', 'runway_edge', 5],
  ['cat_ii_iii', 'touchdown_zone', 10],
  ['cat_ii_iii', 'runway_end', 25],
  ['cat_i', 'approach', 15],
  ['cat_i', 'threshold', 15],
  ['cat_i', 'runway_edge', 15],
  ['cat_i', 'runway_end', 15],
  ['takeoff_low_rvr', 'runway_centerline', 5],
  ['takeoff_low_rvr', 'runway_edge', 5],
  ['takeoff_low_rvr', 'runway_end', 25],
  ['takeoff', 'runway_edge', 15],
  ['takeoff', 'runway_end', 15],
  [undefined, 'stop_bar', 2],
  [undefined, 'papi', 0],
])('for the operation %s, 100 %s lights allow exactly %d out', (operation, system, outCount) => {
  expect(assessRow({ operation, system, lightCount: 100, outCount }).status).toBe('meets');
  expect(assessRow({ operation, system, lightCount: 100, outCount: outCount + 1 }).status).toBe('below');
});

it.each([
  [
    'cat_ii_iii',
    '(b)(1)–(3)',
    'approach_inner approach_outer runway_centerline threshold runway_edge touchdown_zone runway_end',
  ],
  ['cat_i', '(b)(6)', 'approach threshold runway_edge runway_end'],
  ['takeoff_low_rvr', '(b)(7)', 'runway_centerline runway_edge runway_end'],
  ['takeoff', '(b)(8)', 'runway_edge runway_end'],
])('%s applies paragraph %s to its own systems only', (operation, paragraph, expected) => {
  const { elements } = assessServiceability(createAirportState([], [], operation));

  expect(elements.map(({ system }) => system).join(' ')).toBe(expected);
  expect(elements[0].objective.paragraph).toBe(paragraph);
});

it.each([
  [120, 6, { status: 'meets', percent: 95, spareCount: 0 }],
  [120, 7, { status: 'below', percent: 94.1, spareCount: -1 }],
  [19, 0, { status: 'meets', percent: 100, spareCount: 0 }],
  [119, 6, { status: 'below', percent: 94.9, spareCount: -1 }],
])('never rounds in favour of %d centre line lights with %d out', (lightCount, outCount, expected) => {
  expect(assessRow({ system: 'runway_centerline', lightCount, outCount })).toMatchObject(expected);
});

it('counts both approach parts together for CAT I', () => {
  const lights = [...createRow('approach_inner', 15), ...createRow('approach_outer', 5, { prefix: 'O' })];

  const [approach] = assessServiceability(createAirportState(lights, ['O1', 'O3', 'O5'], 'cat_i')).elements;

  expect(approach).toMatchObject({ status: 'meets', percent: 85 });
});

it('sets no number for a taxiway centre line', () => {
  expect(assessRow({ system: 'taxiway_centerline', lightCount: 10, outCount: 5 })).toMatchObject({
    status: 'meets',
    spareCount: null,
  });
});
