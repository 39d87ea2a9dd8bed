import { runStorageOperation } from './runStorageOperation';
import { getCachePrefix } from './storageFormat';

const PHOTO_DIRECTORY = 'photos';
const MAX_CACHED_PHOTO_COUNT = 100;

function getFileName(key) {
  return `${encodeURIComponent(key)}.jpg`;
}

function getIndexKey(airportId) {
  return `${getCachePrefix(airportId)}photoKeys`;
}

function accessPhoto(key, operation) {
  const path = `${PHOTO_DIRECTORY}/${getFileName(key)}`;
  return runStorageOperation(`access ${path}`, () => operation(path));
}

/** Stores each photo as a file, and for each airport the keys of the synced photos that are worth keeping. */
export function createPhotoRepository({ storage, files }) {
  async function readCachedKeys(airportId) {
    return (await storage.readValue(getIndexKey(airportId))) ?? [];
  }

  async function addCachedKey(airportId, key) {
    const keys = [...(await readCachedKeys(airportId)), key].slice(-MAX_CACHED_PHOTO_COUNT);
    await storage.writeEntries([[getIndexKey(airportId), keys]]);
  }

  /**
   * Lists the files before it calls `readRetainedKeys`, so a photo that is added meanwhile is safe. Deletes
   * nothing when that returns null.
   */
  function removeOtherPhotos(readRetainedKeys) {
    return runStorageOperation('delete unused photos', async () => {
      const fileNames = await files.listDirectory(PHOTO_DIRECTORY);
      const retainedKeys = await readRetainedKeys();
      if (retainedKeys === null) return;
      const retainedNames = new Set(retainedKeys.map(getFileName));
      for (const fileName of fileNames) {
        if (!retainedNames.has(fileName)) await files.deletePath(`${PHOTO_DIRECTORY}/${fileName}`);
      }
    });
  }

  return {
    importPhoto: (key, uri) => accessPhoto(key, (path) => files.importFile(uri, path)),
    writePhoto: (key, bytes) => accessPhoto(key, (path) => files.writeBytes(path, bytes)),
    getUri: (key) => accessPhoto(key, (path) => files.getUri(path)),
    readBase64: (key) => accessPhoto(key, (path) => files.readBase64(path)),
    createUploadBody: (key) => accessPhoto(key, (path) => files.createUploadBody(path)),
    readCachedKeys,
    addCachedKey,
    removeOtherPhotos,
  };
}
