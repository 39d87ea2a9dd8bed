import { parseJson } from '@domain/parseJson';

import { runStorageOperation } from './runStorageOperation';

// Secure storage cannot list its keys. This index also ends the sessions on a reinstall, which the iOS
// keychain survives.
const SERVER_URLS_KEY = 'sessionServerUrls';

function getSessionKey(serverUrl) {
  return `session/${serverUrl}`;
}

/** Stores one session for each server. Token and user share a value, so they cannot be mismatched. */
export function createSessionRepository({ storage, secureStorage }) {
  async function readServerUrls() {
    return (await storage.readValue(SERVER_URLS_KEY)) ?? [];
  }

  /** @returns {Promise<import('@stores/sessionStore').Session[]>} */
  async function readSessions() {
    const keys = (await readServerUrls()).map(getSessionKey);
    const texts = await runStorageOperation('read the sessions', () =>
      Promise.all(keys.map((key) => secureStorage.getItem(key))),
    );
    return texts.map(parseJson).filter((session) => session !== null);
  }

  /** Replaces the stored sessions. Removals come first, so a failure leaves no previous user signed in. */
  async function writeSessions(sessions) {
    const serverUrls = sessions.map(({ serverUrl }) => serverUrl);
    const removedUrls = (await readServerUrls()).filter((serverUrl) => !serverUrls.includes(serverUrl));
    await runStorageOperation('write the sessions', async () => {
      for (const serverUrl of removedUrls) await secureStorage.removeItem(getSessionKey(serverUrl));
      for (const session of sessions) {
        await secureStorage.setItem(getSessionKey(session.serverUrl), JSON.stringify(session));
      }
    });
    await storage.writeEssentialValue(SERVER_URLS_KEY, serverUrls);
  }

  return { readSessions, writeSessions };
}
