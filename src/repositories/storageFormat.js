const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const CACHE_PREFIX = 'cache/';

/** Every key under this prefix holds data that can be downloaded again. */
export function getCachePrefix(airportId) {
  return `${CACHE_PREFIX}${airportId}/`;
}

/** Discards caches that were written in another format. The upload queue is never discarded. */
export async function ensureStorageFormat(storage) {
  const storedVersion = await storage.readValue(FORMAT_VERSION_KEY);
  if (storedVersion === FORMAT_VERSION) return;
  if (storedVersion !== null) await storage.removeByPrefix(CACHE_PREFIX);
  await storage.writeEssentialValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
}
