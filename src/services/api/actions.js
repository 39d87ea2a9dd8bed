import { hasItems } from './responseValidators';

/**
 * @param {import('./types').ApiClient} client
 * @param {{actions: import('./types').ActionRequest[], deviceTime: string}} request `deviceTime` is the
 *   current reading of the clock that stamped `actions`.
 * @returns {Promise<import('./types').ActionResult[]>} One result for each action, in the same order.
 */
export async function postActionBatch(client, { actions, deviceTime }) {
  const { items } = await client.sendRequest({
    method: 'post',
    url: '/actions/batch',
    data: { items: actions },
    headers: { 'X-Device-Time': deviceTime },
    isValidResponse: (response) =>
      hasItems(response) && actions.every(({ id }, index) => response.data.items[index]?.id === id),
  });
  return items;
}
