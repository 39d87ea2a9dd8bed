import { findAirport } from '@services/api/airports';
import { AppError } from '@services/AppError';

export function createAirportCommands({
  sessions,
  connections,
  clock,
  airportRegistry,
  cache,
  photos,
  downloader,
}) {
  /**
   * A server restored from another's backup repeats its airport ids. The user must remove the first copy,
   * unless it is hidden from them.
   */
  async function resolveIdConflict(airportId, systemUrl) {
    const existingAirport = airportRegistry.getAirport(airportId);
    if (existingAirport === null || existingAirport.systemUrl === systemUrl) return;
    if (airportRegistry.getVisibleAirport(airportId)) {
      throw new AppError(
        'airport_on_other_server',
        `Airport ${airportId} is from ${existingAirport.systemUrl}.`,
      );
    }
    await removeAirport(airportId);
  }

  /**
   * Adds the airport that a QR code names, or refreshes it if it is already on the device. The download
   * continues in the background. Throws `sign_in_required`, without a request, for a server with no session.
   * @param {import('@domain/qrPayload').QrPayload} payload
   * @returns {Promise<import('@stores/airportStore').StoredAirport>}
   */
  async function addAirport({ icao, tenantId, systemUrl }) {
    const client = connections.createSignedInClient(systemUrl);
    const { orgId } = sessions.getSession(systemUrl).user;
    const settings = await findAirport(client, { icao, tenantId });
    if (settings === null) {
      throw new AppError('airport_not_available', `No airport with icao=${icao} and tenantId=${tenantId}.`);
    }

    await resolveIdConflict(settings.id, systemUrl);
    // An airport that a restore lost is created again with a new id.
    const predecessor = airportRegistry.findVisibleAirport({ systemUrl, icao });
    if (predecessor && predecessor.id !== settings.id) await removeAirport(predecessor.id);

    const { addedAt = clock.getTimestamp(), lastSyncAt = null } =
      airportRegistry.getAirport(settings.id) ?? {};
    const airport = { ...settings, systemUrl, orgId, addedAt, lastSyncAt };
    await airportRegistry.addAirport(airport);
    downloader.downloadChanges(airport.id);
    return airport;
  }

  /** Removes the airport and its cache from this device. Its queued records keep uploading. */
  async function removeAirport(airportId) {
    await airportRegistry.removeAirport(airportId);
    downloader.cancelDownload(airportId);
    await cache.removeAirport(airportId);
    await photos.removeUnusedPhotos();
  }

  return { addAirport, refreshAirport: downloader.refreshAirport, removeAirport };
}
