import { hasItems } from './responseValidators';

/** @returns {Promise<{id: string, displayName: string}[]>} The caller's organisation. For supervisors. */
export async function fetchUsers(client) {
  const { items } = await client.sendRequest({ url: '/users', isValidResponse: hasItems });
  return items;
}
