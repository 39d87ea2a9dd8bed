import { createIdValidator } from './responseValidators';

/**
 * Posts one record of any kind.
 * @param {{path: string, body: {id: string}, deviceTime: string}} request `deviceTime` is the current reading
 *   of the clock that stamped `body`.
 * @returns {Promise<object>} The stored record, with the current `light` and `fault`.
 */
export function postRecord(client, { path, body, deviceTime }) {
  return client.sendRequest({
    method: 'post',
    url: path,
    data: body,
    headers: { 'X-Device-Time': deviceTime },
    isValidResponse: createIdValidator(body.id),
  });
}
