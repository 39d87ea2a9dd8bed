import { createLight } from '@dev/fakes/server/createLight';

import { createLightSource, updateLightSource } from './lightSource';

const LIGHTS = [0, 1, 2].map((index) => createLight({}, index));

function changeSecondLight(source, changes) {
  return updateLightSource(source, source.lights.with(1, { ...source.lights[1], ...changes }));
}

function getFeatures(source) {
  return JSON.parse(source.data).features;
}

test('gives each light a point feature with an integer id', () => {
  expect(getFeatures(createLightSource([createLight({ lon: 8.5, lat: 50 })]))).toMatchObject([
    { id: 1, geometry: { type: 'Point', coordinates: [8.5, 50] } },
  ]);
});

test('records a changed light as feature state without null values, and keeps the data', () => {
  const source = createLightSource(LIGHTS);

  const updated = changeSecondLight(source, { faultState: 'open' });

  expect([...updated.featureStates]).toMatchObject([[2, { faultState: 'open', lastTorqueAt: '' }]]);
  expect(updated.data).toBe(source.data);
});

test('records no state for a change that affects no colour', () => {
  expect(changeSecondLight(createLightSource(LIGHTS), { serial: 'SN-9' }).featureStates.size).toBe(0);
});

test('rebuilds the data when a light moves', () => {
  const updated = changeSecondLight(createLightSource(LIGHTS), { lon: 8.5, lat: 50 });

  expect(getFeatures(updated)[1].geometry.coordinates).toEqual([8.5, 50]);
});

test('rebuilds the data when a light changes circuit, because layer filters cannot read feature state', () => {
  const updated = changeSecondLight(createLightSource(LIGHTS), { circuitId: 'C-2' });

  expect(getFeatures(updated)[1].properties.circuitId).toBe('C-2');
});

test('never reuses a feature id after a rebuild, so that no light inherits stale state', () => {
  const source = changeSecondLight(createLightSource(LIGHTS), { faultState: 'open' });

  const rebuilt = updateLightSource(source, source.lights.slice(1));

  expect(getFeatures(rebuilt).map(({ id }) => id)).toEqual([4, 5]);
  expect(rebuilt.featureStates.size).toBe(0);
});
