import { createIdValidator, hasItems } from './responseValidators';

// The timeout covers the whole body, and a plan or a full page of lights is large for a weak signal.
const BULK_DOWNLOAD_TIMEOUT_MS = 120_000;

/** @returns {Promise<import('./types').Airport | null>} Null outside the caller's organisation. */
export async function findAirport(client, { icao, tenantId }) {
  const { items } = await client.sendRequest({
    url: '/airports',
    params: { icao, tenantId },
    isValidResponse: hasItems,
  });
  return items[0] ?? null;
}

/** @returns {Promise<import('./types').Airport>} */
export function fetchAirport(client, airportId) {
  return client.sendRequest({ url: `/airports/${airportId}`, isValidResponse: createIdValidator(airportId) });
}

/** @returns {Promise<object>} A GeoJSON FeatureCollection. */
export function fetchPlan(client, airportId) {
  return client.sendRequest({
    url: `/airports/${airportId}/plan`,
    timeout: BULK_DOWNLOAD_TIMEOUT_MS,
    isValidResponse: ({ data }) => Array.isArray(data?.features),
  });
}

/**
 * Fetches the items of one change feed that changed after `since`; all of them when it is null.
 * @returns {Promise<import('./types').FeedPage<object>>}
 */
export function fetchFeedPage(client, { airportId, feedPath, since, isBulkDownload }) {
  return client.sendRequest({
    url: `/airports/${airportId}/${feedPath}`,
    params: since ? { since } : {},
    timeout: isBulkDownload ? BULK_DOWNLOAD_TIMEOUT_MS : undefined,
    isValidResponse: hasItems,
  });
}

/** @returns {WebSocket} A socket that receives a message whenever the airport's data changes. */
export function openChangeSocket(client, airportId) {
  return client.openWebSocket(`/airports/${airportId}/changes`);
}
