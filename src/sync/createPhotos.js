import { fetchPhoto } from '@services/api/photos';
import { getPhotoKeys } from '@stores/queueStore';

import { createMutex } from './createMutex';

/** Owns the photo files: those that wait for upload, and the cached copies of synced ones. */
export function createPhotos({ adapters, repositories, connections, scheduler, airportRegistry }) {
  const runExclusive = createMutex();
  // An open form can hold these keys although no stored draft names them yet.
  const importedKeys = [];
  const uriPromisesByKey = new Map();

  /** Moves a picked photo into the app's own storage, and returns its new key. */
  async function importPhoto(uri) {
    const key = adapters.createUuid();
    importedKeys.push(key);
    await repositories.photos.importPhoto(key, uri);
    return key;
  }

  /** Keeps the file of a photo that the server has. A failure only costs another download. */
  async function cachePhoto(airportId, key) {
    if (airportRegistry.getAirport(airportId) === null) return;
    await Promise.allSettled([runExclusive(() => repositories.photos.addCachedKey(airportId, key))]);
  }

  async function readOrDownloadPhoto(airportId, key) {
    const uri = await repositories.photos.getUri(key);
    if (uri !== null) return uri;
    const client = connections.createSignedInClient(airportRegistry.requireAirport(airportId).systemUrl);
    const bytes = await fetchPhoto(client, key);
    await cachePhoto(airportId, key);
    await repositories.photos.writePhoto(key, bytes);
    return repositories.photos.getUri(key);
  }

  /** Returns the URI of the photo's file, which is downloaded first if it is not on the device. */
  function loadPhoto(airportId, key) {
    if (!uriPromisesByKey.has(key)) {
      const uriPromise = readOrDownloadPhoto(airportId, key).finally(() => uriPromisesByKey.delete(key));
      uriPromisesByKey.set(key, uriPromise);
    }
    return uriPromisesByKey.get(key);
  }

  /**
   * Reads in the order in which a key moves (draft, queue, conflict, cache), so a moving key is not missed.
   * @returns {Promise<string[] | null>} Null when an unreadable value could name any photo.
   */
  async function readRetainedKeys() {
    const drafts = await repositories.drafts.readEntities();
    const records = await repositories.queue.readEntities();
    const conflicts = await repositories.conflicts.readEntities();
    if ([drafts, records, conflicts].some(({ unreadableCount }) => unreadableCount > 0)) return null;
    const cachedKeys = await Promise.all(
      airportRegistry.getAirportIds().map(repositories.photos.readCachedKeys),
    );
    return [
      ...drafts.entities.flatMap(({ values }) => values.photoKeys ?? []),
      ...records.entities.flatMap((record) => [...getPhotoKeys(record), ...record.previousPhotoKeys]),
      ...conflicts.entities.flatMap(getPhotoKeys),
      ...cachedKeys.flat(),
      ...importedKeys,
    ];
  }

  function removeUnusedPhotos() {
    return scheduler.runTask('removeUnusedPhotos', () =>
      repositories.photos.removeOtherPhotos(readRetainedKeys),
    );
  }

  return { importPhoto, cachePhoto, loadPhoto, removeUnusedPhotos };
}
