import { Buffer } from 'node:buffer';

import axios, { AxiosError } from 'axios';

/**
 * @typedef {object} Request
 * @property {string} method Upper case.
 * @property {string} origin
 * @property {string} path
 * @property {Record<string, string>} query
 * @property {string | null} token The bearer token.
 * @property {string | null} deviceTime The X-Device-Time header.
 * @property {object | Uint8Array | undefined} body JSON, or the bytes of the multipart field `file`.
 */

/**
 * @typedef {object} Response
 * @property {number} status
 * @property {object | string | Uint8Array} [body] JSON, HTML or a JPEG.
 * @property {object} [headers]
 */

async function readBody(data) {
  if (!data) return undefined;
  return typeof data === 'string' ? JSON.parse(data) : new Uint8Array(await data.get('file').arrayBuffer());
}

async function parseRequest(config) {
  const url = new URL(axios.getUri(config));
  return {
    method: config.method.toUpperCase(),
    origin: url.origin,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    token: config.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
    deviceTime: config.headers.get('X-Device-Time') ?? null,
    body: await readBody(config.data),
  };
}

function serializeResponse({ status, body, headers }) {
  if (typeof body === 'string') return { status, data: body, headers: { 'content-type': 'text/html' } };
  const isJpeg = ArrayBuffer.isView(body);
  return {
    status,
    data: isJpeg ? body : (JSON.stringify(body) ?? ''),
    headers: {
      'content-type': isJpeg ? 'image/jpeg' : 'application/json',
      'x-server-time': new Date().toISOString(),
      ...headers,
    },
  };
}

/**
 * Returns an axios adapter for clients with `validateStatus: null`: it resolves for every status.
 * @param {(request: Request) => Promise<Response | null>} sendRequest Null is a network failure.
 */
export function createHttpAdapter(sendRequest) {
  return async (config) => {
    const response = await sendRequest(await parseRequest(config));
    if (response === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, headers, data } = serializeResponse(response);
    const isBinary = config.responseType === 'arraybuffer';
    return { status, headers, config, data: isBinary ? Uint8Array.from(Buffer.from(data)).buffer : data };
  };
}
