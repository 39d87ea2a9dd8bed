import { createFakeAdapters } from '@dev/fakes/createFakeAdapters';
import { createInMemoryServer } from '@dev/fakes/server/createInMemoryServer';

import { createNativeAdapters } from './createNativeAdapters';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@maplibre/maplibre-react-native', () => ({}));

const nativeAdapters = createNativeAdapters();
const fakeAdapters = createFakeAdapters({ server: createInMemoryServer() });

test('the phone has every adapter that the screen tests use', () => {
  expect(Object.keys(nativeAdapters).sort()).toEqual(Object.keys(fakeAdapters).sort());
});

test.each(Object.keys(nativeAdapters))('the fake %s has the shape of the native one', (name) => {
  expect(typeof fakeAdapters[name]).toBe(typeof nativeAdapters[name]);
  expect(Object.keys(fakeAdapters[name])).toEqual(expect.arrayContaining(Object.keys(nativeAdapters[name])));
});
