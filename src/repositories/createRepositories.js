import { createArchiveRepository } from './createArchiveRepository';
import { createEntityRepository } from './createEntityRepository';
import { createFeedRepository } from './createFeedRepository';
import { createHistoryRepository } from './createHistoryRepository';
import { createJsonStorage } from './createJsonStorage';
import { createPhotoRepository } from './createPhotoRepository';
import { createPlanRepository } from './createPlanRepository';
import { createProgressRepository } from './createProgressRepository';
import { createSessionRepository } from './createSessionRepository';
import { ensureStorageFormat, getCachePrefix } from './storageFormat';

function createValueRepository({ storage, key }) {
  return {
    readValue: () => storage.readValue(key),
    writeValue: (value) => storage.writeEssentialValue(key, value),
  };
}

/** A repository function that cannot do its job rejects with the code `storage_failed`. */
export function createRepositories({ keyValueStorage, secureStorage, files }) {
  const storage = createJsonStorage({ keyValueStorage });
  return {
    sessions: createSessionRepository({ storage, secureStorage }),
    preferences: createValueRepository({ storage, key: 'preferences' }),
    clock: createValueRepository({ storage, key: 'clock' }),
    airports: createEntityRepository({ storage, keyPrefix: 'airports/' }),
    queue: createEntityRepository({ storage, keyPrefix: 'queue/' }),
    archive: createArchiveRepository({ files }),
    conflicts: createEntityRepository({ storage, keyPrefix: 'conflicts/' }),
    drafts: createEntityRepository({ storage, keyPrefix: 'drafts/' }),
    interruptedDraft: createValueRepository({ storage, key: 'interruptedDraft' }),
    photos: createPhotoRepository({ storage, files }),
    progress: createProgressRepository({ storage, files }),
    feeds: createFeedRepository({ storage }),
    plans: createPlanRepository({ files }),
    history: createHistoryRepository({ storage }),
    ensureFormat: () => ensureStorageFormat(storage),
    reserveSpace: storage.reserveSpace,
    removeCachedValues: (airportId) => storage.removeByPrefix(getCachePrefix(airportId)),
  };
}
