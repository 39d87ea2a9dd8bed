import { createFakeLocation } from '@dev/fakes/createFakeLocation';
import { createStores } from '@stores/createStores';

import { createPositionTracker } from './createPositionTracker';

const POSITION = { lon: 8, lat: 50, accuracyMetres: 5 };

let location;
let stores;
let tracker;

beforeEach(() => {
  jest.useFakeTimers();
  location = createFakeLocation();
  stores = createStores();
  tracker = createPositionTracker({ adapters: { location }, stores });
});

afterEach(() => jest.useRealTimers());

test('forgets a position that has not been renewed for 30 s', () => {
  tracker.watchPosition();
  location.setPosition(POSITION);
  jest.advanceTimersByTime(29_999);
  expect(stores.position.getState().position).toEqual(POSITION);

  jest.advanceTimersByTime(1);

  expect(stores.position.getState().position).toBeNull();
});

test('keeps the position across a change of screen', () => {
  const stopWatching = tracker.watchPosition();
  location.setPosition(POSITION);

  stopWatching();
  tracker.watchPosition();
  jest.advanceTimersByTime(5000);

  expect(stores.position.getState().position).toEqual(POSITION);
});

test('stops the location service when no screen watches it', () => {
  tracker.watchPosition()();
  jest.advanceTimersByTime(3000);

  location.setPosition(POSITION);

  expect(stores.position.getState().position).toBeNull();
});

test('notices a permission that was granted in the settings after a refusal', async () => {
  location.setPermission('denied');
  await tracker.requestPermission();

  location.setPermission('granted');

  expect(await tracker.requestPermission()).toBe(true);
});
