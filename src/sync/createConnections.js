import { createApiClient } from '@services/api/createApiClient';
import { AppError, isUnreachableError } from '@services/AppError';
import { setStoreEntry } from '@stores/setStoreEntry';

/** Creates API clients, and applies what each response reveals: reachability, server time, session expiry. */
export function createConnections({ adapters, config, stores, sessions, clock, scheduler }) {
  function handleOutcome({ serverUrl, token }, { error, serverTime, sentAt }) {
    if (!Number.isNaN(serverTime)) {
      clock.observeServerTime({ serverTime, sentAt });
      scheduler.runTask('saveClock', clock.saveState);
    }
    if (error?.status === 401 && token !== null) sessions.updateSession(token, { token: null });
    setStoreEntry(stores.sync, 'isReachableByServerUrl', serverUrl, !isUnreachableError(error));
  }

  /** @returns {import('@services/api/types').ApiClient} */
  function createClient({ serverUrl, token = null }) {
    return createApiClient({
      baseUrl: config.resolveServerUrl(serverUrl),
      token,
      transport: adapters.transport,
      deviceClock: adapters.clock,
      onOutcome: (outcome) => handleOutcome({ serverUrl, token }, outcome),
    });
  }

  /** Throws `sign_in_required` unless that very server has issued a token. */
  function createSignedInClient(serverUrl) {
    const session = sessions.getSession(serverUrl);
    if (!session?.token) throw new AppError('sign_in_required', `No active session for ${serverUrl}.`);
    return createClient(session);
  }

  return { createClient, createSignedInClient };
}
