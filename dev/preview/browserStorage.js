import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import { isWithinPath } from '../fakes/isWithinPath';

/** AsyncStorage's interface over IndexedDB: localStorage is too small for a large airport. */
export function createBrowserKeyValueStorage(databaseName) {
  const store = createStore(databaseName, 'entries');

  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    async multiGet(requestedKeys) {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
    getAllKeys: () => keys(store),
  };
}

/** The documents directory as an IndexedDB database keyed by path. */
export function createBrowserFiles(databaseName) {
  const storage = createBrowserKeyValueStorage(databaseName);

  return {
    readText: storage.getItem,
    writeText: storage.setItem,
    async deletePath(path) {
      const filePaths = await storage.getAllKeys();
      await storage.multiRemove(filePaths.filter((filePath) => isWithinPath(filePath, path)));
    },
  };
}
