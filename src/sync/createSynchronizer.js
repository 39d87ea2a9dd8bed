import { shallow } from 'zustand/vanilla/shallow';

import { fetchCurrentUser } from '@services/api/auth';
import { isUnreachableError } from '@services/AppError';

import { subscribeToSyncHints } from './subscribeToSyncHints';

// Two tasks that each fail after a successful request would otherwise restart each other without end.
const RECONNECTION_COOLDOWN_MS = 5_000;

/** Decides when everything syncs: on request, on a hint from the device, and when a server answers again. */
export function createSynchronizer({
  adapters,
  deviceClock,
  stores,
  sessions,
  connections,
  scheduler,
  airportRegistry,
  uploader,
  photoUploader,
  downloader,
}) {
  let lastReconnectionTime = 0;

  /** Picks up a changed name or supervisor flag, and probes a server that has nothing else to sync. */
  function refreshUser(serverUrl) {
    return scheduler.runTask(`user/${serverUrl}`, async () => {
      const session = sessions.getSession(serverUrl);
      if (!session?.token) return;
      const user = await fetchCurrentUser(connections.createClient(session), session.user.id);
      if (!shallow(user, session.user)) await sessions.updateSession(session.token, { user });
    });
  }

  /** Resolves when records and feeds have synced or failed; photos continue afterwards. Never rejects. */
  async function syncNow() {
    const serverUrls = sessions.getActiveSessions().map(({ serverUrl }) => serverUrl);
    serverUrls.forEach(photoUploader.uploadPhotos);
    await Promise.all([
      ...serverUrls.map(uploader.uploadRecords),
      ...serverUrls.map(refreshUser),
      ...airportRegistry.getAirportIds().map(downloader.refreshAirport),
    ]);
  }

  function handleReachabilityChange({ isReachableByServerUrl }, previousState) {
    const hasReconnected = Object.entries(isReachableByServerUrl).some(
      ([serverUrl, isReachable]) => isReachable && previousState.isReachableByServerUrl[serverUrl] === false,
    );
    const time = deviceClock.getTime();
    if (!hasReconnected || Math.abs(time - lastReconnectionTime) < RECONNECTION_COOLDOWN_MS) return;
    lastReconnectionTime = time;
    scheduler.retryFailedTasks(isUnreachableError);
  }

  /** @returns {() => void} Unsubscribes from the triggers. */
  function subscribeToTriggers() {
    const unsubscribeFromHints = subscribeToSyncHints(adapters, syncNow);
    const unsubscribeFromReachability = stores.sync.subscribe(handleReachabilityChange);
    return () => {
      unsubscribeFromHints();
      unsubscribeFromReachability();
    };
  }

  return { syncNow, subscribeToTriggers };
}
