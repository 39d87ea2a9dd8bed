/**
 * Returns the environment variables of an Expo CLI process whose app calls the API at `serverUrl`.
 * The CLI then needs no account, downloads nothing and does not announce itself on the network.
 */
function createExpoEnvironment(serverUrl) {
  return {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_DEV_SERVER_URL: serverUrl,
  };
}

module.exports = { createExpoEnvironment };
