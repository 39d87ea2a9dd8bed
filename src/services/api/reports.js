import { fetchBytes } from './fetchBytes';

const AUDIT_PACK_TIMEOUT_MS = 120_000;

export const AUDIT_PACK_MIME_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/**
 * @typedef {object} AuditPackRequest
 * @property {string} airportId
 * @property {string} from The first calendar day at the airport, as YYYY-MM-DD.
 * @property {string} to The last day, inclusive.
 * @property {keyof typeof AUDIT_PACK_MIME_TYPES} format
 * @property {string | null} [surfaceDesignator]
 * @property {string | null} [circuitId]
 */

/** @param {AuditPackRequest} request */
export function fetchAuditPack(client, { airportId, ...params }) {
  return fetchBytes(client, {
    url: `/airports/${airportId}/audit-pack`,
    params,
    mimeType: AUDIT_PACK_MIME_TYPES[params.format],
    timeout: AUDIT_PACK_TIMEOUT_MS,
  });
}
