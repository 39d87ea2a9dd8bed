/** "lights.example:8443" for a normalised server URL, which is always https. */
export function formatServerUrl(serverUrl) {
  return serverUrl.replace('https://', '');
}
