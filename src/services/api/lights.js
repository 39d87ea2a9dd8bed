import { hasItems } from './responseValidators';

/** @returns {Promise<import('./types').HistoryPage>} The newest page when `cursor` is null. */
export function fetchLightHistoryPage(client, { lightId, cursor }) {
  return client.sendRequest({
    url: `/lights/${lightId}/history`,
    params: cursor ? { cursor } : {},
    isValidResponse: hasItems,
  });
}
