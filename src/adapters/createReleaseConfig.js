import { parseSystemUrl } from '@domain/qrPayload';

/** @param {import('expo/config').ExpoConfig} expoConfig `app.config.js`, as evaluated at build time. */
export function createReleaseConfig({ version, extra }) {
  // Sessions are keyed by server URL, so it is normalised exactly as a QR code's is.
  const apiUrl = parseSystemUrl(extra.apiUrl);
  if (apiUrl === null) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, got ${JSON.stringify(extra.apiUrl)}`);
  }
  return { apiUrl, appVersion: version, resolveServerUrl: (origin) => origin };
}
