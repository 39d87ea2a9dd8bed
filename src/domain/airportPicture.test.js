import { createLightDotsPath } from './airportPicture';

const VIEWPORT = { width: 300, height: 100, margin: 10 };
const EAST_WEST_ROW = [
  [8, 50],
  [8.005, 50],
  [8.01, 50],
];

test('scales a row of lights to the width inside the margins', () => {
  expect(createLightDotsPath(EAST_WEST_ROW, VIEWPORT)).toMatch(/^M10\.0 .*M150\.0 .*M290\.0 /);
});

test('a light 30 km away does not shrink the airfield', () => {
  expect(createLightDotsPath([...EAST_WEST_ROW, [8.42, 50]], VIEWPORT)).toMatch(/^M10\.0 .*M290\.0 /);
});
