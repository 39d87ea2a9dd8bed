import { createStore } from 'zustand/vanilla';

/**
 * @typedef {object} Session
 * @property {string} serverUrl
 * @property {import('@services/api/types').User} user
 * @property {string | null} token Null once the session has expired.
 */

/** Holds one session for each server. The first is the primary one, which the sign-in screen created. */
export function createSessionStore() {
  return createStore(() => ({ isLoaded: false, sessions: [] }));
}

/** @returns {Session | null} The primary session when `serverUrl` is omitted. */
export function selectSession({ sessions }, serverUrl) {
  return (serverUrl ? sessions.find((session) => session.serverUrl === serverUrl) : sessions[0]) ?? null;
}

/** @returns {'loading' | 'signedOut' | 'expired' | 'signedIn'} */
export function selectSessionStatus(state, serverUrl) {
  if (!state.isLoaded) return 'loading';
  const session = selectSession(state, serverUrl);
  if (session === null) return 'signedOut';
  return session.token === null ? 'expired' : 'signedIn';
}
