import { createAirportState, createRow } from '@dev/testing/serviceabilityHelpers';

import { assessServiceability, findElementsBrokenBy } from './assessServiceability';

describe('an unserviceable light', () => {
  function isOut(lightOverrides, faults = []) {
    const lights = createRow('papi', 1, lightOverrides);
    return assessServiceability({ lights, faults, runwayOperations: {} }).papis[0].status === 'below';
  }

  it.each([
    [true, 'lamp_out', 'open'],
    [true, 'dim', 'in_progress'],
    [true, 'damaged', 'open'],
    [false, 'lamp_out', 'resolved'],
    [false, 'loose', 'open'],
    [false, 'water_ingress', 'open'],
  ])('is %p for a %s fault that is %s', (expected, category, status) => {
    expect(isOut({}, [{ lightId: 'L1', category, status }])).toBe(expected);
  });

  it.each([
    [true, 2499, null],
    [false, 2500, null],
    [false, 2499, '2026-06-01T12:00:00.000Z'],
  ])('is %p for a reading of %d cd and a replacement at %p', (expected, lastIntensityCd, lastReplacedAt) => {
    expect(
      isOut({ photometricMinCd: 2500, photometricDate: '2026-05-01', lastIntensityCd, lastReplacedAt }),
    ).toBe(expected);
  });
});

describe('runway directions', () => {
  it.each(['09L/27R', 'Rwy 9l-27r'])('both count the lights of %s', (surfaceDesignator) => {
    const airportState = createAirportState(createRow('runway_edge', 4, { surfaceDesignator }), ['L1']);

    const { directions } = assessServiceability({
      ...airportState,
      runwayOperations: { '09L': ['cat_i'], '27R': ['takeoff'] },
    });

    expect(directions).toMatchObject([
      { designator: '09L', status: 'below' },
      { designator: '27R', status: 'below' },
    ]);
  });

  it('keep the ends of one runway together', () => {
    const { directions } = assessServiceability({
      lights: [],
      faults: [],
      runwayOperations: { '27L': [], '09R': [], '27R': [], '09L': [] },
    });

    expect(directions.map(({ designator }) => designator)).toEqual(['09L', '27R', '09R', '27L']);
  });
});

describe('missing data', () => {
  const edgeLights = createRow('runway_edge', 4);

  it.each([{ lightingSystem: null }, { surfaceDesignator: null }, { surfaceDesignator: 'Main' }])(
    'leaves lights with %j unassessed',
    (overrides) => {
      expect(
        assessServiceability(createAirportState(createRow('runway_edge', 3, overrides), [])).unassessedLights,
      ).toHaveLength(3);
    },
  );

  it('leaves a direction without operations unassessed', () => {
    expect(assessServiceability({ lights: edgeLights, faults: [], runwayOperations: {} }).directions).toEqual(
      [{ designator: '09L', status: 'not_assessed', operations: [] }],
    );
  });

  it.each([
    ['not_assessed', 0],
    ['meets', 4],
  ])('gives take-off the status %s with %d runway end lights', (expected, endLightCount) => {
    const lights = [...edgeLights, ...createRow('runway_end', endLightCount, { prefix: 'E' })];

    expect(assessServiceability(createAirportState(lights, [], 'takeoff')).directions[0].status).toBe(
      expected,
    );
  });
});

describe('findElementsBrokenBy', () => {
  const airportState = createAirportState(createRow('runway_centerline', 120), ['L1', 'L71', 'L72']);

  it('names the objective that the fault breaks', () => {
    expect(findElementsBrokenBy(airportState, 'L72')).toMatchObject([
      { id: '09L/cat_ii_iii/runway_centerline' },
    ]);
  });

  it('leaves out one that was broken already', () => {
    expect(findElementsBrokenBy(airportState, 'L1')).toEqual([]);
  });
});

it.each([
  ['not_assessed', { surfaceDesignator: null, lightRowId: null }],
  ['not_assessed', { lightingSystem: null, lightRowId: null }],
  ['not_assessed', { lightingSystem: null, surfaceDesignator: null }],
  ['meets', { lightingSystem: null, surfaceDesignator: '27L' }],
  ['meets', { lightingSystem: 'taxiway_edge', surfaceDesignator: null }],
])('a row is %s while a light with %j is out', (expected, overrides) => {
  const [outLight, ...otherLights] = createRow('runway_edge', 40);

  const assessment = assessServiceability(
    createAirportState([{ ...outLight, ...overrides }, ...otherLights], ['L1'], 'takeoff'),
  );

  expect(assessment.elements[0].status).toBe(expected);
  expect(assessment.unassessedOutLights).toHaveLength(1);
});

it('takes two spellings of a stop bar as one', () => {
  const lights = createRow('stop_bar', 8).map((light, index) => ({
    ...light,
    surfaceDesignator: index < 4 ? 'S1' : 's 1',
  }));

  expect(assessServiceability(createAirportState(lights, ['L1', 'L3', 'L6'])).stopBars).toMatchObject([
    { designator: 'S1', status: 'below' },
  ]);
});
