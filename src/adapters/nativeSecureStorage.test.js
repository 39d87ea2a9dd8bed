import { nativeSecureStorage } from './nativeSecureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  function validateKey(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
    return key;
  }
  return {
    getItemAsync: async (key) => values.get(validateKey(key)) ?? null,
    setItemAsync: async (key, value) => values.set(validateKey(key), value),
    deleteItemAsync: async (key) => values.delete(validateKey(key)),
  };
});

test('stores a value under a key that contains a URL', async () => {
  await nativeSecureStorage.setItem('token/https://zürich.example:8443', 'secret');
  expect(await nativeSecureStorage.getItem('token/https://zürich.example:8443')).toBe('secret');
});

test.each(['a:b', 'a_b', 'a_2f_b'])('keeps the key "a/b" distinct from %j', async (otherKey) => {
  await nativeSecureStorage.setItem('a/b', 'secret');
  expect(await nativeSecureStorage.getItem(otherKey)).toBeNull();
});

test('removes a value', async () => {
  await nativeSecureStorage.setItem('a/b', 'secret');
  await nativeSecureStorage.removeItem('a/b');
  expect(await nativeSecureStorage.getItem('a/b')).toBeNull();
});
