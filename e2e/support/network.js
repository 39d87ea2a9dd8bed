const { API_HOSTNAME } = require('./preview');

const NETWORK_PROTOCOLS = ['http:', 'https:', 'ws:', 'wss:'];

/** Matches what Chromium logs for each request that `blockApi` aborts. */
const BLOCKED_REQUEST_ERROR = /net::ERR_INTERNET_DISCONNECTED/;

function isApiUrl(url) {
  return url.hostname === API_HOSTNAME;
}

function isForeignUrl(url, previewUrl) {
  return NETWORK_PROTOCOLS.includes(url.protocol) && !isApiUrl(url) && url.origin !== previewUrl;
}

/** Closes every WebSocket that the app opens after its next page load. */
async function blockWebSocket(page) {
  await page.routeWebSocket(isApiUrl, (webSocket) => webSocket.close());
}

/** Fails every request to the API, while the preview itself still loads. */
async function blockApi(page) {
  await page.route(isApiUrl, (route) => route.abort('internetdisconnected'));
  await blockWebSocket(page);
}

/** Lets HTTP requests through again. Playwright cannot remove a WebSocket route. */
async function unblockApi(page) {
  await page.unroute(isApiUrl);
}

function getOfflineBanner(page) {
  return page.getByRole('alert').getByText(/^Offline – /);
}

module.exports = {
  BLOCKED_REQUEST_ERROR,
  blockApi,
  blockWebSocket,
  getOfflineBanner,
  isForeignUrl,
  unblockApi,
};
