import { Buffer } from 'node:buffer';

import asyncStorageConfig from '../../plugins/asyncStorage.json';
import { createFailureInjector } from './createFailureInjector';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const CURSOR_WINDOW_BYTES = 2 * BYTES_PER_MEGABYTE;

/**
 * In-memory AsyncStorage with Android's limits: a row over 2 MB can be written but not read back,
 * and a write that would exceed the database size is rolled back whole.
 *
 * @param {{maxTotalBytes?: number}} [options] Defaults to the size that the Android build configures.
 */
export function createFakeKeyValueStorage({
  maxTotalBytes = asyncStorageConfig.databaseSizeMegabytes * BYTES_PER_MEGABYTE,
} = {}) {
  const failures = createFailureInjector();
  const rows = new Map();
  let totalBytes = 0;

  function getStoredByteCount(key) {
    return rows.get(key)?.byteCount ?? 0;
  }

  function readValue(key) {
    if (getStoredByteCount(key) > CURSOR_WINDOW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return rows.get(key)?.value ?? null;
  }

  async function multiGet(keys) {
    await failures.checkRead(keys);
    return keys.map((key) => [key, readValue(key)]);
  }

  async function multiSet(entries) {
    await failures.checkWrite(entries.map(([key]) => key));
    const newRows = new Map(
      entries.map(([key, value]) => [
        key,
        { value, byteCount: Buffer.byteLength(key) + Buffer.byteLength(value) },
      ]),
    );
    let newTotalBytes = totalBytes;
    newRows.forEach((row, key) => {
      newTotalBytes += row.byteCount - getStoredByteCount(key);
    });
    if (newTotalBytes > maxTotalBytes) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    newRows.forEach((row, key) => rows.set(key, row));
    totalBytes = newTotalBytes;
  }

  async function multiRemove(keys) {
    await failures.checkWrite(keys);
    for (const key of keys) {
      totalBytes -= getStoredByteCount(key);
      rows.delete(key);
    }
  }

  return {
    multiGet,
    multiSet,
    multiRemove,
    getAllKeys: async () => [...rows.keys()],
    ...failures.controls,
  };
}
