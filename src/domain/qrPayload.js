import { number, object, string } from 'yup';

import { parseJson } from './parseJson';

/** @typedef {{v: 1, icao: string, name: string, systemUrl: string, tenantId: string}} QrPayload */

const TYPOGRAPHIC_QUOTES = /[“”„‟«»]/g;

const payloadSchema = object({
  v: number().required().oneOf([1]),
  icao: string()
    .required()
    .matches(/^[A-Za-z]{4}$/),
  name: string().required(),
  systemUrl: string().required(),
  tenantId: string().required(),
})
  .required()
  .strict();

/** Returns the https base URL without a trailing slash, or null. User info could disguise the host. */
export function parseSystemUrl(text) {
  try {
    const url = new URL(text);
    if (url.protocol !== 'https:' || url.username || url.password) return null;
    return url.origin + url.pathname.replace(/\/+$/, '');
  } catch {
    return null;
  }
}

/**
 * Parses a scanned or typed airport code. A phone keyboard may have made its quotes typographic.
 * @returns {QrPayload | null} Null when `text` is not an airport code.
 */
export function parseQrPayload(text) {
  const payload = parseJson(text) ?? parseJson(text.trim().replace(TYPOGRAPHIC_QUOTES, '"'));
  if (!payloadSchema.isValidSync(payload)) return null;
  const systemUrl = parseSystemUrl(payload.systemUrl);
  if (systemUrl === null) return null;
  return {
    v: 1,
    icao: payload.icao.toUpperCase(),
    name: payload.name,
    systemUrl,
    tenantId: payload.tenantId,
  };
}
