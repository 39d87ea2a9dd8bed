/** Starts and stops the data layer. */
export function createLifecycle({
  repositories,
  clock,
  scheduler,
  preferences,
  sessions,
  airportRegistry,
  queue,
  synchronizer,
}) {
  let unsubscribeFromTriggers = null;

  /** The queue loads before the airports, so that no light is ever shown without its pending records. */
  async function loadStoredState() {
    try {
      await Promise.all([preferences.loadPreferences(), clock.loadState(), queue.loadRecords()]);
      await repositories.ensureFormat();
      await airportRegistry.loadAirports();
    } finally {
      await sessions.loadSessions();
    }
    synchronizer.syncNow();
  }

  /** Resolves once the stored state is loaded. Caches load, and syncing starts, in the background. */
  function start() {
    scheduler.start();
    unsubscribeFromTriggers = synchronizer.subscribeToTriggers();
    return scheduler.runTask('loadStoredState', loadStoredState);
  }

  function stop() {
    scheduler.stop();
    unsubscribeFromTriggers?.();
  }

  return { start, stop };
}
