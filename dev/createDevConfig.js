import { version } from '../package.json';
import demo from './demo/demo.json';

/**
 * The app's config for a dev entry. A QR code must name an https server, so the demo's origin is
 * mapped to the local server.
 */
export function createDevConfig() {
  const devServerUrl = process.env.EXPO_PUBLIC_DEV_SERVER_URL;
  if (!devServerUrl) {
    throw new Error('EXPO_PUBLIC_DEV_SERVER_URL is not set. Start the app with `npm run dev`.');
  }
  return {
    apiUrl: demo.systemUrl,
    appVersion: version,
    resolveServerUrl: (origin) => (origin === demo.systemUrl ? devServerUrl : origin),
  };
}
