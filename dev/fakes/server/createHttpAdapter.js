import axios, { AxiosError, AxiosHeaders } from 'axios';

/**
 * @typedef {object} Request
 * @property {string} method Upper case.
 * @property {string} origin
 * @property {string} path
 * @property {Record<string, string>} query
 * @property {string | null} token The bearer token.
 * @property {string | null} deviceTime The X-Device-Time header.
 * @property {object | undefined} body
 */

/** @typedef {{status: number, body?: object | string, headers?: object}} Response A string body is HTML. */

function parseRequest(config) {
  const url = new URL(axios.getUri(config));
  return {
    method: config.method.toUpperCase(),
    origin: url.origin,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    token: config.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
    deviceTime: config.headers.get('X-Device-Time') ?? null,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

function createAxiosResponse({ status, body, headers }, config) {
  const isHtml = typeof body === 'string';
  return {
    status,
    config,
    data: isHtml ? body : (JSON.stringify(body) ?? ''),
    headers: new AxiosHeaders({
      'content-type': isHtml ? 'text/html' : 'application/json',
      date: new Date().toUTCString(),
      ...headers,
    }),
  };
}

/**
 * Returns an axios adapter.
 * @param {(request: Request) => Promise<Response | null>} sendRequest Null is a network failure.
 */
export function createHttpAdapter(sendRequest) {
  return async (config) => {
    const result = await sendRequest(parseRequest(config));
    if (result === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = createAxiosResponse(result, config);
    if (!config.validateStatus || config.validateStatus(response.status)) return response;
    const message = `Request failed with status code ${response.status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}
