import { requestSignInCode, revokeSession, verifySignInCode } from '@services/api/auth';

/** Sign-in and sign-out. `serverUrl` defaults to the primary session's server, and then to the build's. */
export function createAuthCommands({ config, sessions, connections, scheduler, synchronizer }) {
  function getDefaultServerUrl() {
    return sessions.getSession()?.serverUrl ?? config.apiUrl;
  }

  async function requestCode({ email, serverUrl = getDefaultServerUrl() }) {
    await requestSignInCode(connections.createClient({ serverUrl }), { email });
  }

  async function verifyCode({ email, code, serverUrl = getDefaultServerUrl() }) {
    const { token, user } = await verifySignInCode(connections.createClient({ serverUrl }), { email, code });
    await sessions.addSession({ serverUrl, token, user });
    synchronizer.syncNow();
  }

  /** Signs out of every server and keeps the queue. Offline, a token is deleted without being revoked. */
  async function signOut() {
    const clients = sessions.getActiveSessions().map(connections.createClient);
    await sessions.removeSessions();
    // Without a session the tasks have nothing to do, which clears their errors and retry timers.
    scheduler.retryFailedTasks();
    Promise.allSettled(clients.map(revokeSession));
  }

  return { getDefaultServerUrl, requestCode, verifyCode, signOut };
}
