import { excludeOutliers, fitCamera, getRouteCamera } from './camera';
import { createProjection, getMetresPerPoint } from './projection';

const ORIGIN = [8.55, 50.03];
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const PORTRAIT = { width: 400, height: 600, padding: NO_PADDING };

/** Returns the lights of two parallel runways, 3,000 m long and 600 m apart, centred on ORIGIN. */
function createRunwayLights(bearing) {
  const { unproject } = createProjection(ORIGIN, bearing);
  return [-300, 300].flatMap((x) =>
    Array.from({ length: 101 }, (_, index) => {
      const [lon, lat] = unproject(x, index * 30 - 1500);
      return { lon, lat };
    }),
  );
}

test.each([
  [0, 0],
  [70, 70],
  [90, 90],
  [150, -30],
])('turns runways on heading %d upright on a portrait screen', (heading, expectedBearing) => {
  expect(fitCamera(createRunwayLights(heading), PORTRAIT).bearing).toBeCloseTo(expectedBearing, 0);
});

test('lays runways level on a landscape screen', () => {
  const camera = fitCamera(createRunwayLights(70), { width: 600, height: 400, padding: NO_PADDING });

  expect(camera.bearing).toBeCloseTo(-20, 0);
});

test('fills the height of the screen with the airfield', () => {
  expect(getMetresPerPoint(fitCamera(createRunwayLights(70), PORTRAIT))).toBeCloseTo(5, 1);
});

test('centres the airfield in the area that the padding leaves', () => {
  const camera = fitCamera(createRunwayLights(0), { ...PORTRAIT, padding: { ...NO_PADDING, bottom: 300 } });

  const { y } = createProjection(camera.center, camera.bearing).project(...ORIGIN);
  expect(y / getMetresPerPoint(camera)).toBeCloseTo(150, 0);
});

test('opens on the airfield when a few lights lie 30 km away', () => {
  const strayLights = [
    { lon: 8.97, lat: 50.03 },
    { lon: 8.55, lat: 50.3 },
  ];

  const camera = fitCamera(excludeOutliers([...strayLights, ...createRunwayLights(70)]), PORTRAIT);

  expect(camera.center).toEqual([expect.closeTo(8.55, 3), expect.closeTo(50.03, 3)]);
  expect(getMetresPerPoint(camera)).toBeCloseTo(5, 1);
});

test('shows a single light close up with north at the top', () => {
  expect(fitCamera([{ lon: 8.55, lat: 50.03 }], PORTRAIT)).toEqual({
    center: [8.55, 50.03],
    zoom: 18,
    bearing: 0,
  });
});

test.each([
  [70, -20],
  [250, 160],
])(
  'a route on heading %d runs from left to right, with 30 points between lights',
  (heading, expectedBearing) => {
    const camera = getRouteCamera(createRunwayLights(heading));

    expect(camera.bearing).toBeCloseTo(expectedBearing, 0);
    expect(getMetresPerPoint({ ...camera, center: ORIGIN })).toBeCloseTo(1, 1);
  },
);

test("a close-up of two lights keeps the airfield's bearing", () => {
  const lights = createRunwayLights(70);

  expect(fitCamera(lights.slice(0, 2), PORTRAIT, lights).bearing).toBeCloseTo(70, 0);
});
