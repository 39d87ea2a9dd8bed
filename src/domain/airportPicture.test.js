import { createAirportPicture } from './airportPicture';

const VIEWPORT = { width: 300, height: 100, margin: 10 };
const WEST_END = [8, 50];
const EAST_END = [8.01, 50];
const ROW = [WEST_END, [8.005, 50], EAST_END];

test('scales a row of lights to the width inside the margins', () => {
  const { lightsPath } = createAirportPicture({ points: ROW, plan: null }, VIEWPORT);
  expect(lightsPath).toMatch(/^M10\.0 .*M150\.0 .*M290\.0 /);
});

test('a light 30 km away does not shrink the airfield', () => {
  const { lightsPath } = createAirportPicture({ points: [...ROW, [8.42, 50]], plan: null }, VIEWPORT);
  expect(lightsPath).toMatch(/^M10\.0 .*M290\.0 /);
});

test('centres a single light', () => {
  expect(createAirportPicture({ points: [WEST_END], plan: null }, VIEWPORT).lightsPath).toBe(
    'M150.0 50.0h.1',
  );
});

test.each([
  { type: 'Polygon', coordinates: [[WEST_END, EAST_END]] },
  { type: 'MultiPolygon', coordinates: [[[WEST_END, EAST_END]]] },
])('draws a runway $type at the scale of the lights', (geometry) => {
  const plan = { features: [{ properties: { layer: 'runway' }, geometry }] };
  expect(createAirportPicture({ points: ROW, plan }, VIEWPORT).pavements).toContainEqual({
    layer: 'runway',
    path: expect.stringMatching(/^M10\.0 [\d.]+L290\.0 [\d.]+z$/),
  });
});
