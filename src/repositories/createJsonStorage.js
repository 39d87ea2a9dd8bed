import { parseJson } from '@domain/parseJson';

import { runStorageOperation } from './runStorageOperation';

const RESERVED_SPACE_KEY = 'reservedSpace';
// Enough for about 800 queued records.
const RESERVED_SPACE_BYTES = 512 * 1024;

/**
 * JSON values over the key-value adapter. A padding value reserves space that only essential writes may
 * release, so a cache that has filled the storage cannot block the upload queue.
 */
export function createJsonStorage({ keyValueStorage }) {
  let isSpaceReserved = false;

  async function listKeys(prefix) {
    const keys = await runStorageOperation('list keys', () => keyValueStorage.getAllKeys());
    return keys.filter((key) => key.startsWith(prefix));
  }

  /**
   * Returns the values in the order of `keys`, with null for a missing, corrupt or unreadable one. One
   * unreadable key fails a whole `multiGet`, so the keys are then read singly.
   */
  async function readValues(keys) {
    if (keys.length === 0) return [];
    try {
      const textByKey = new Map(await keyValueStorage.multiGet(keys));
      return keys.map((key) => parseJson(textByKey.get(key)));
    } catch {
      return keys.length === 1 ? [null] : readValuesSingly(keys);
    }
  }

  /** Sequential, because AsyncStorage merges concurrent reads into one native call. */
  async function readValuesSingly(keys) {
    const values = [];
    for (const key of keys) values.push(await readValue(key));
    return values;
  }

  async function readValue(key) {
    const [value] = await readValues([key]);
    return value;
  }

  /** @param {[string, unknown][]} entries Pairs of key and value. */
  function writeEntries(entries) {
    const textEntries = entries.map(([key, value]) => [key, JSON.stringify(value)]);
    return runStorageOperation(`write ${entries[0][0]}`, () => keyValueStorage.multiSet(textEntries));
  }

  async function removeKeys(keys) {
    if (keys.length === 0) return;
    await runStorageOperation(`remove ${keys[0]}`, () => keyValueStorage.multiRemove(keys));
  }

  async function removeByPrefix(prefix) {
    await removeKeys(await listKeys(prefix));
  }

  /** Writes a value that cannot be downloaded again, releasing the reserved space if necessary. */
  async function writeEssentialValue(key, value) {
    try {
      await writeEntries([[key, value]]);
    } catch {
      isSpaceReserved = false;
      await removeKeys([RESERVED_SPACE_KEY]);
      await writeEntries([[key, value]]);
    }
  }

  /** Call before caching a download. Throws when the storage is too full to reserve the space. */
  async function reserveSpace() {
    if (isSpaceReserved) return;
    const existingKeys = await listKeys(RESERVED_SPACE_KEY);
    if (existingKeys.length === 0)
      await writeEntries([[RESERVED_SPACE_KEY, ' '.repeat(RESERVED_SPACE_BYTES)]]);
    isSpaceReserved = true;
  }

  return {
    listKeys,
    readValue,
    readValues,
    writeEntries,
    writeEssentialValue,
    removeKeys,
    removeByPrefix,
    reserveSpace,
  };
}
