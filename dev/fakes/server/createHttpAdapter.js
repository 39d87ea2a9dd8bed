import axios, { AxiosError } from 'axios';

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

function serializeResponse({ status, body, headers }) {
  if (typeof body === 'string') return { status, data: body, headers: { 'content-type': 'text/html' } };
  return {
    status,
    data: JSON.stringify(body) ?? '',
    headers: { 'content-type': 'application/json', 'x-server-time': new Date().toISOString(), ...headers },
  };
}

/**
 * Returns an axios adapter for clients with `validateStatus: null`: it resolves for every status.
 * @param {(request: Request) => Promise<Response | null>} sendRequest Null is a network failure.
 */
export function createHttpAdapter(sendRequest) {
  return async (config) => {
    const response = await sendRequest(parseRequest(config));
    if (response === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return { ...serializeResponse(response), config };
  };
}
