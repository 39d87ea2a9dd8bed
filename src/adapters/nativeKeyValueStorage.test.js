import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeKeyValueStorage } from './nativeKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => jest.clearAllMocks());

test('reads back a batch, with null for a missing key', async () => {
  await nativeKeyValueStorage.multiSet([['a', '1']]);
  expect(await nativeKeyValueStorage.multiGet(['a', 'b'])).toEqual([
    ['a', '1'],
    ['b', null],
  ]);
});

test('skips an empty batch, which AsyncStorage rejects', async () => {
  await nativeKeyValueStorage.multiSet([]);
  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test('propagates a failed write', async () => {
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(nativeKeyValueStorage.multiSet([['a', '1']])).rejects.toThrow('SQLITE_FULL');
});
