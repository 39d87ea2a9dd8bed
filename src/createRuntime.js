import { createRepositories } from '@repositories/createRepositories';
import { createStores } from '@stores/createStores';
import { createAirportCommands } from '@sync/createAirportCommands';
import { createAirportRegistry } from '@sync/createAirportRegistry';
import { createArchive } from '@sync/createArchive';
import { createAuthCommands } from '@sync/createAuthCommands';
import { createCache } from '@sync/createCache';
import { createConnections } from '@sync/createConnections';
import { createCorrectedClock } from '@sync/createCorrectedClock';
import { createDownloader } from '@sync/createDownloader';
import { createDrafts } from '@sync/createDrafts';
import { createHistoryQueries } from '@sync/createHistoryQueries';
import { createImagery } from '@sync/createImagery';
import { createLifecycle } from '@sync/createLifecycle';
import { createLiveUpdates } from '@sync/createLiveUpdates';
import { createPhotos } from '@sync/createPhotos';
import { createPhotoUploader } from '@sync/createPhotoUploader';
import { createPositionTracker } from '@sync/createPositionTracker';
import { createPreferences } from '@sync/createPreferences';
import { createProgress } from '@sync/createProgress';
import { createQueue } from '@sync/createQueue';
import { createRecordCommands } from '@sync/createRecordCommands';
import { createRecordSharing } from '@sync/createRecordSharing';
import { createReports } from '@sync/createReports';
import { createScheduler } from '@sync/createScheduler';
import { createSessions } from '@sync/createSessions';
import { createSynchronizer } from '@sync/createSynchronizer';
import { createUndoHolds } from '@sync/createUndoHolds';
import { createUploader } from '@sync/createUploader';
import { retryOutdatedRefusals } from '@sync/outdatedRefusals';

/** Builds the data layer's modules in dependency order. Each factory destructures the ones it needs. */
function createModules({ adapters, config }) {
  const modules = { adapters, config, deviceClock: adapters.clock };
  modules.stores = createStores();
  modules.repositories = createRepositories(adapters);
  modules.clock = createCorrectedClock(modules);
  modules.scheduler = createScheduler(modules);
  modules.preferences = createPreferences(modules);
  modules.sessions = createSessions(modules);
  modules.connections = createConnections(modules);
  modules.airportRegistry = createAirportRegistry(modules);
  modules.cache = createCache(modules);
  modules.queue = createQueue(modules);
  modules.photos = createPhotos(modules);
  // The uploader depends on these two modules, and they also start it.
  modules.uploadRecords = (serverUrl) => modules.uploader.uploadRecords(serverUrl);
  modules.archive = createArchive(modules);
  modules.photoUploader = createPhotoUploader(modules);
  modules.uploader = createUploader(modules);
  modules.undoHolds = createUndoHolds(modules);
  modules.progress = createProgress(modules);
  modules.downloader = createDownloader(modules);
  modules.synchronizer = createSynchronizer(modules);
  return modules;
}

/**
 * Creates the app's data layer, which needs no React: stores for hooks to read, and commands for screens.
 * @param {{adapters: object, config: {apiUrl: string, resolveServerUrl: (serverUrl: string) => string}}} options
 */
export function createRuntime({ adapters, config }) {
  const modules = createModules({ adapters, config });
  retryOutdatedRefusals(modules);
  const { stores, clock, preferences, synchronizer } = modules;
  const { addPhoto, ...drafts } = createDrafts(modules);
  return {
    ...createLifecycle(modules),
    stores,
    clock: { getTime: clock.getTime },
    auth: createAuthCommands(modules),
    airports: createAirportCommands(modules),
    imagery: createImagery(modules),
    position: createPositionTracker(modules),
    records: { ...createRecordCommands(modules), ...createRecordSharing(modules) },
    drafts,
    progress: modules.progress.commands,
    photos: { addPhoto, loadPhoto: modules.photos.loadPhoto },
    preferences: { updatePreferences: preferences.updatePreferences },
    sync: { syncNow: synchronizer.syncNow, ...createLiveUpdates(modules) },
    reports: createReports(modules),
    history: createHistoryQueries(modules),
  };
}
