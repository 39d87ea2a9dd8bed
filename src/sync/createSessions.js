import { selectSession } from '@stores/sessionStore';

import { createMutex } from './createMutex';

/** Owns the session store and its copy on disk. */
export function createSessions({ stores, repositories }) {
  const runExclusive = createMutex();

  function getSessions() {
    return stores.session.getState().sessions;
  }

  /** @returns {import('@stores/sessionStore').Session | null} The primary one without `serverUrl`. */
  function getSession(serverUrl) {
    return selectSession(stores.session.getState(), serverUrl);
  }

  /** False once the session has expired, ended or been replaced. */
  function isActive(session) {
    return Boolean(session?.token) && getSession(session.serverUrl)?.token === session.token;
  }

  /** An unreadable token, as after a restore to another device, leads to the sign-in screen. */
  async function loadSessions() {
    const sessions = await repositories.sessions.readSessions().catch(() => []);
    stores.session.setState({ isLoaded: true, sessions });
  }

  function replaceSessions(getUpdatedSessions) {
    return runExclusive(async () => {
      const sessions = getUpdatedSessions(getSessions());
      await repositories.sessions.writeSessions(sessions);
      stores.session.setState({ sessions });
    });
  }

  /** Another user on the primary server does not inherit the previous user's sessions on other servers. */
  function addSession(session) {
    return replaceSessions(([primary = session, ...others]) => {
      if (primary.serverUrl !== session.serverUrl) {
        return [primary, ...others.filter(({ serverUrl }) => serverUrl !== session.serverUrl), session];
      }
      return primary.user.id === session.user.id ? [session, ...others] : [session];
    });
  }

  /**
   * Applies what the server said about `token` at once, whether or not it can be stored. A late response
   * for a replaced token changes nothing.
   */
  async function updateSession(token, changes) {
    const sessions = getSessions().map((session) =>
      session.token === token ? { ...session, ...changes } : session,
    );
    stores.session.setState({ sessions });
    // A failed write loses nothing: the server repeats its answer after the next start.
    await Promise.allSettled([runExclusive(() => repositories.sessions.writeSessions(getSessions()))]);
  }

  return {
    getSession,
    getSessions,
    getActiveSessions: () => getSessions().filter(({ token }) => token !== null),
    isActive,
    loadSessions,
    addSession,
    updateSession,
    removeSessions: () => replaceSessions(() => []),
  };
}
