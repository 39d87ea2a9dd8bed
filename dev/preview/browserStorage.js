import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** AsyncStorage's interface over IndexedDB: localStorage is too small for a large airport. */
export function createBrowserKeyValueStorage(databaseName) {
  const store = createStore(databaseName, 'entries');

  return {
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys(store),
  };
}

/** Stands in for the keychain. Nothing is encrypted. */
export function createBrowserSecureStorage(databaseName) {
  const store = createStore(databaseName, 'entries');

  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}
