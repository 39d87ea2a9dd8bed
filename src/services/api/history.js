import { hasItems } from './responseValidators';

/** Drops the parameters that have no value. */
function compactParameters(parameters) {
  return Object.fromEntries(Object.entries(parameters).filter(([, value]) => value));
}

/** @returns {Promise<import('./types').HistoryPage>} The newest page when `cursor` is null. */
export function fetchLightHistoryPage(client, { lightId, cursor }) {
  return client.sendRequest({
    url: `/lights/${lightId}/history`,
    params: compactParameters({ cursor }),
    isValidResponse: hasItems,
  });
}

/** @returns {Promise<import('./types').HistoryPage & {totalCount: number}>} For supervisors. */
export function fetchAirportHistoryPage(client, { airportId, filters, cursor }) {
  return client.sendRequest({
    url: `/airports/${airportId}/history`,
    params: compactParameters({ ...filters, cursor }),
    isValidResponse: hasItems,
  });
}
