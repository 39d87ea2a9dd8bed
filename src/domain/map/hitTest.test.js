import { createLight } from '@dev/fakes/server/createLight';

import { findPressedLight } from './hitTest';
import { createFaultsView } from './views';

// The lights are 1.1 m and 3.3 m north of the press.
const LIGHTS = [
  createLight({ code: 'FAULTY', lon: 8, lat: 50.00003, faultState: 'open' }),
  createLight({ code: 'NEAREST', lon: 8, lat: 50.00001 }),
];

function pressAtZoom(zoom) {
  return findPressedLight(LIGHTS, { position: [8, 50], zoom, view: createFaultsView() });
}

test('picks the nearest light when zoomed in', () => {
  expect(pressAtZoom(17).code).toBe('NEAREST');
});

test('prefers a highlighted light when zoomed out', () => {
  expect(pressAtZoom(13).code).toBe('FAULTY');
});

test('picks nothing when every light is more than 24 points away', () => {
  expect(pressAtZoom(21)).toBeNull();
});
