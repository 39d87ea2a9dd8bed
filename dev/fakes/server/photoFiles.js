import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(tmpdir(), `flarepath-photos-${randomUUID()}`);

/** One server's photos, in a temporary directory that the first upload creates. */
export function createPhotoFiles() {
  const directory = path.join(ROOT_DIRECTORY, randomUUID());
  const getPath = (key) => path.join(directory, `${key}.jpg`);
  return {
    /** @returns {Uint8Array | null} */
    readPhoto: (key) => (existsSync(getPath(key)) ? Uint8Array.from(readFileSync(getPath(key))) : null),
    writePhoto(key, bytes) {
      mkdirSync(directory, { recursive: true });
      writeFileSync(getPath(key), bytes);
    },
  };
}

/** Deletes the photos of every in-memory server that this module instance has served. */
export function deleteAllPhotoFiles() {
  rmSync(ROOT_DIRECTORY, { recursive: true, force: true });
}
