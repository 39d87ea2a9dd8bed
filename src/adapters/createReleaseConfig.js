import Constants from 'expo-constants';

import { parseSystemUrl } from '@domain/qrPayload';

/** @param {string | undefined} configuredUrl The default server: `EXPO_PUBLIC_API_URL` at build time. */
export function createReleaseConfig(configuredUrl) {
  // Sessions are keyed by server URL, so it is normalised exactly as a QR code's is.
  const apiUrl = parseSystemUrl(configuredUrl);
  if (apiUrl === null) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, got ${JSON.stringify(configuredUrl)}`);
  }
  return { apiUrl, appVersion: Constants.expoConfig.version, resolveServerUrl: (origin) => origin };
}
