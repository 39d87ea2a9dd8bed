/** Starts and stops the data layer. */
export function createLifecycle({
  repositories,
  clock,
  scheduler,
  preferences,
  sessions,
  airportRegistry,
  queue,
  archive,
  photos,
  progress,
  undoHolds,
  synchronizer,
}) {
  let unsubscribeFromTriggers = null;

  /** Each loader is a task of its own, so that a failure is reported and retried without blocking the rest. */
  function runLoader([name, loadState]) {
    return scheduler.runTask(`load/${name}`, async () => {
      try {
        await loadState();
      } finally {
        // A retry can recover records or airports after the first sync.
        if (sessions.getSession()) synchronizer.syncNow();
      }
    });
  }

  /** Resolves once the stored state is loaded. Caches load, and syncing starts, in the background. */
  async function start() {
    const loaders = {
      queue: queue.loadRecords,
      airports: airportRegistry.loadAirports,
      preferences: preferences.loadPreferences,
      clock: clock.loadState,
      format: repositories.ensureFormat,
    };
    scheduler.start();
    unsubscribeFromTriggers = synchronizer.subscribeToTriggers();
    await Promise.all(Object.entries(loaders).map(runLoader));
    await runLoader(['progress', () => progress.loadProgress(queue.getRecords())]);
    await sessions.loadSessions();
    photos.removeUnusedPhotos();
    archive.removeExpiredRecords();
    synchronizer.syncNow();
  }

  function stop() {
    scheduler.stop();
    undoHolds.endAllHolds();
    unsubscribeFromTriggers?.();
  }

  return { start, stop };
}
