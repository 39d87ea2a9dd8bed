import { LocationManager } from '@maplibre/maplibre-react-native';

import { nativeLocation } from './nativeLocation';

jest.mock('@maplibre/maplibre-react-native', () => ({
  LocationManager: { addListener: jest.fn(), removeListener: jest.fn() },
}));

function createUpdate(timestamp, accuracy = 4) {
  return { timestamp, coords: { longitude: 8, latitude: 50, accuracy } };
}

/** Returns the positions that a subscriber receives for `updates`, after the manager has replayed an old fix. */
function collectPositions(updates) {
  LocationManager.addListener.mockReset().mockImplementation((listener) => listener(createUpdate(1)));
  const positions = [];
  nativeLocation.subscribe((position) => positions.push(position));
  const [[emitUpdate]] = LocationManager.addListener.mock.calls;
  updates.forEach((update) => emitUpdate(update));
  return positions;
}

test('reports a new fix once, though heading changes repeat it', () => {
  expect(collectPositions([createUpdate(2), createUpdate(2)])).toEqual([
    { lon: 8, lat: 50, accuracyMetres: 4 },
  ]);
});

test.each([
  ['the fix replayed from an earlier subscription', []],
  ['a heading change before the first fix', [null]],
  ['an invalid fix', [createUpdate(2, -1)]],
])('ignores %s', (name, updates) => {
  expect(collectPositions(updates)).toEqual([]);
});
