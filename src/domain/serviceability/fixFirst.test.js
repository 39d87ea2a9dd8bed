import { createAirportState, createRow } from '@dev/testing/serviceabilityHelpers';

import { assessServiceability } from './assessServiceability';
import { listFixFirst } from './fixFirst';

// 60 centre line lights allow 3 out. An entry is the light's code and the number of repairs needed.
it.each([
  ['nothing while the objective is met', ['L1', 'L3'], []],
  ['either light of the only pair', ['L1', 'L10', 'L11'], ['L10:1', 'L11:1']],
  ['the middle one of three', ['L1', 'L2', 'L3'], ['L2:1']],
  ['any light when one too many is out', ['L1', 'L3', 'L5', 'L7'], ['L1:1', 'L3:1', 'L5:1', 'L7:1']],
  ['one light of each of two pairs', ['L1', 'L2', 'L8', 'L9'], ['L2:2', 'L9:2']],
  ['enough lights for both a pair and the percentage', ['L1', 'L2', 'L4', 'L6', 'L8'], ['L2:2', 'L8:2']],
])('lists %s', (_name, outCodes, expected) => {
  const { elements } = assessServiceability(createAirportState(createRow('runway_centerline', 60), outCodes));

  expect(
    listFixFirst(elements).map(({ light, objectives }) => `${light.code}:${objectives[0].repairCount}`),
  ).toEqual(expected);
});

it('puts first the light that restores the most objectives', () => {
  const lights = [...createRow('papi', 4, { prefix: 'A' }), ...createRow('runway_edge', 4, { prefix: 'B' })];
  const airportState = {
    ...createAirportState(lights, ['A1', 'B1']),
    runwayOperations: { '09L': ['cat_i', 'takeoff'] },
  };

  expect(listFixFirst(assessServiceability(airportState).elements).map(({ light }) => light.code)).toEqual([
    'B1',
    'A1',
  ]);
});
