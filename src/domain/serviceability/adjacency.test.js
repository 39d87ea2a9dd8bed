import { createAirportState, createRow } from '@dev/testing/serviceabilityHelpers';

import { assessServiceability } from './assessServiceability';

function assessFirstSystem(lights, outCodes, operation) {
  const { elements } = assessServiceability(createAirportState(lights, outCodes, operation));
  const { status, adjacentPairs, unorderedCount } = elements.find((element) =>
    element.lights.includes(lights[0]),
  );
  return {
    status,
    pairs: adjacentPairs.map((pair) => pair.map(({ code }) => code).join('+')),
    unorderedCount,
  };
}

/** Barrette n holds An, Bn and Cn. */
function createBarrettes(system) {
  return ['A', 'B', 'C'].flatMap((prefix, barretteIndex) =>
    createRow(system, 30, { prefix, barretteIndex }).map((light) => ({
      ...light,
      barretteId: `BAR${light.lightRowIndex}`,
    })),
  );
}

describe('on interleaved circuits', () => {
  const lights = createRow('runway_centerline', 120).map((light, index) => ({
    ...light,
    circuitId: `C${index % 2}`,
    seriesPos: Math.floor(index / 2),
  }));

  it('neighbours on the ground are adjacent', () => {
    expect(assessFirstSystem(lights, ['L72', 'L71'])).toMatchObject({ status: 'below', pairs: ['L71+L72'] });
  });

  it('neighbours on a circuit are not', () => {
    expect(assessFirstSystem(lights, ['L71', 'L73'])).toMatchObject({ status: 'meets', pairs: [] });
  });
});

describe('with barrettes', () => {
  it.each([
    ['cat_ii_iii', ['A1', 'B1'], []],
    ['cat_ii_iii', ['A1', 'A2'], ['A1+A2']],
    ['cat_ii_iii', ['A1', 'B2'], []],
    ['cat_i', ['A1', 'B1'], ['A1+B1']],
    ['cat_i', ['A1', 'C1'], []],
  ])('%s with %j out forbids %j', (operation, outCodes, expected) => {
    expect(assessFirstSystem(createBarrettes('approach_inner'), outCodes, operation).pairs).toEqual(expected);
  });
});

it.each([
  ['stop_bar', 'takeoff'],
  ['taxiway_centerline', 'takeoff'],
  ['runway_edge', 'takeoff'],
  ['runway_edge', 'takeoff_low_rvr'],
])('forbids an adjacent %s pair at an airport set to %s', (system, operation) => {
  expect(assessFirstSystem(createRow(system, 100), ['L1', 'L2'], operation).status).toBe('below');
});

it('finds a pair across the inner and outer approach', () => {
  const lights = createRow('approach_inner', 100).map((light, index) =>
    index < 50 ? light : { ...light, lightingSystem: 'approach_outer' },
  );

  expect(assessFirstSystem(lights, ['L50', 'L51']).pairs).toEqual(['L50+L51']);
});

it('finds neighbours in a row that is numbered in tens', () => {
  const lights = createRow('stop_bar', 8).map((light) => ({
    ...light,
    lightRowIndex: light.lightRowIndex * 10,
  }));

  expect(assessFirstSystem(lights, ['L1', 'L2']).pairs).toEqual(['L1+L2']);
});

describe('without an order', () => {
  const lights = createRow('runway_centerline', 40, { lightRowIndex: null });

  it.each([
    ['meets', ['L1']],
    ['not_assessed', ['L1', 'L9']],
    ['below', ['L1', 'L9', 'L20']],
  ])('the status is %s with %j out', (status, outCodes) => {
    expect(assessFirstSystem(lights, outCodes)).toEqual({ status, pairs: [], unorderedCount: 40 });
  });

  it('barrettes that are in no row are not assessed', () => {
    const barrettes = createBarrettes('touchdown_zone').map((light) => ({ ...light, lightRowId: null }));

    expect(assessFirstSystem(barrettes, ['A1', 'A2'])).toMatchObject({
      status: 'not_assessed',
      unorderedCount: 90,
    });
  });
});

it('does not assess barrettes that are in no row, though another one is', () => {
  const lights = createBarrettes('touchdown_zone').map((light) =>
    light.lightRowIndex > 28 ? light : { ...light, lightRowId: null },
  );

  expect(assessFirstSystem(lights, ['A1', 'A2'])).toMatchObject({
    status: 'not_assessed',
    unorderedCount: 84,
  });
});

it('takes no order from rows of one light each', () => {
  const lights = createRow('stop_bar', 8).map((light) => ({ ...light, lightRowId: light.code }));

  expect(assessFirstSystem(lights, ['L1', 'L2'])).toMatchObject({
    status: 'not_assessed',
    unorderedCount: 8,
  });
});

it.each([
  ['cat_ii_iii', ['A1', 'B1', 'A2'], ['A1+A2', 'B1+A2']],
  ['cat_i', ['A1', 'C1'], []],
])('where barrettes share one row, %s with %j out forbids %j', (operation, outCodes, expected) => {
  const lights = createBarrettes('approach_inner').map((light) => ({ ...light, lightRowId: 'C' }));

  expect(assessFirstSystem(lights, outCodes, operation).pairs).toEqual(expected);
});

describe('a row id on two taxiways', () => {
  it('is one row when its indexes run on', () => {
    const lights = createRow('taxiway_centerline', 10).map((light, index) => ({
      ...light,
      surfaceDesignator: index < 5 ? 'A' : 'A1',
    }));

    expect(assessFirstSystem(lights, ['L5', 'L6']).pairs).toEqual(['L5+L6']);
  });

  it('is two rows when its indexes repeat', () => {
    const lights = ['A', 'B'].flatMap((prefix) =>
      createRow('taxiway_centerline', 10, { prefix, surfaceDesignator: prefix, lightRowId: 'C' }),
    );

    expect(assessFirstSystem(lights, ['A5', 'B6']).pairs).toEqual([]);
  });
});
