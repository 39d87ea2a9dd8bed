import { createLight } from '@dev/fakes/server/createLight';

import { findPressedLights } from './hitTest';
import { createFaultsView } from './views';

const METRES_PER_DEGREE = 111_319;

/** Each light is `distance` metres north of the press, and has that distance as its code. */
function pressNear(lightFields, zoom) {
  const lights = lightFields.map(({ distance, faultState = 'none' }) =>
    createLight({ code: `${distance} m`, lon: 8, lat: 50 + distance / METRES_PER_DEGREE, faultState }),
  );
  return findPressedLights(lights, { position: [8, 50], zoom, view: createFaultsView() }).map(
    ({ code }) => code,
  );
}

test('lists the lights within 2 m of a press, nearest first', () => {
  expect(pressNear([{ distance: 1.9 }, { distance: 0 }, { distance: -0.6 }], 19)).toEqual([
    '0 m',
    '-0.6 m',
    '1.9 m',
  ]);
});

test('picks one light when its neighbour is clearly further away', () => {
  expect(pressNear([{ distance: 15 }, { distance: 1 }], 16)).toEqual(['1 m']);
});

test('prefers a highlighted light when zoomed out', () => {
  expect(pressNear([{ distance: 1 }, { distance: 60, faultState: 'open' }], 13)).toEqual(['60 m']);
});

test('picks nothing when every light is more than 24 points away', () => {
  expect(pressNear([{ distance: 10 }], 17)).toEqual([]);
});

test('lists at most 10 lights', () => {
  expect(pressNear(Array(30).fill({ distance: 1 }), 17)).toHaveLength(10);
});
