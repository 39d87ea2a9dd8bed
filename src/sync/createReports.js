import { AUDIT_PACK_MIME_TYPES, fetchAuditPack } from '@services/api/reports';

/** Downloading and sharing are separate, so that a screen that has closed meanwhile opens no share sheet. */
export function createReports({ adapters, connections, airportRegistry }) {
  /** @param {import('@services/api/reports').AuditPackRequest} request */
  async function downloadAuditPack(request) {
    const { airportId, from, to, format } = request;
    const { icao, systemUrl } = airportRegistry.requireAirport(airportId);
    const bytes = await fetchAuditPack(connections.createSignedInClient(systemUrl), request);
    return {
      fileName: `${icao}-audit-pack-${from}-to-${to}.${format}`,
      mimeType: AUDIT_PACK_MIME_TYPES[format],
      bytes,
    };
  }

  function shareAuditPack({ fileName, mimeType, bytes }) {
    return adapters.shareFile({ fileName, mimeType, content: bytes });
  }

  return { downloadAuditPack, shareAuditPack };
}
