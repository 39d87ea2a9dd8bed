import { create as createAxios } from 'axios';

import { AppError } from '../AppError';
import { getResponseError } from './getResponseError';

const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * @typedef {object} RequestOutcome
 * @property {AppError | null} error
 * @property {number} sentAt Device time in milliseconds.
 * @property {number} serverTime The `X-Server-Time` header in milliseconds; NaN without one.
 */

/**
 * Creates a client bound to one server and one token, so that a request can neither carry the token to
 * another server nor change author while it is being prepared.
 * @param {{baseUrl: string, token: string | null, transport: object, deviceClock: object,
 *   onOutcome: (outcome: RequestOutcome) => void}} options
 */
export function createApiClient({ baseUrl, token, transport, deviceClock, onOutcome }) {
  const http = createAxios({
    baseURL: baseUrl,
    adapter: transport.httpAdapter,
    allowAbsoluteUrls: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
  });

  async function getResponse(config, isValidResponse) {
    try {
      const response = await http.request(config);
      return { response, error: getResponseError(response, isValidResponse) };
    } catch (cause) {
      return { error: new AppError('unreachable', `${config.url} failed: ${cause.message}`, { cause }) };
    }
  }

  /**
   * Sends an axios request and returns the response body, or throws an AppError.
   * `isValidResponse` tells the API's success from a captive portal's, which also has status 200.
   */
  async function sendRequest({ isValidResponse, ...config }) {
    const sentAt = deviceClock.getTime();
    const { response, error } = await getResponse(config, isValidResponse);
    onOutcome({ error, sentAt, serverTime: Date.parse(response?.headers.get('x-server-time')) });
    if (error) throw error;
    return response.data;
  }

  /** The token travels in the first message, which keeps it out of URLs and access logs. */
  function openWebSocket(path) {
    const socket = transport.createWebSocket(baseUrl.replace(/^http/, 'ws') + path);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    return socket;
  }

  return { sendRequest, openWebSocket };
}
