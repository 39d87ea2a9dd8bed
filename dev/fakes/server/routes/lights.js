import { canAccessAirport, requireAirport } from './airports';
import { createFeedPage, listFeedRows } from '../changes';
import { RequestError } from '../errors';

/** Returns the light, or throws 404 when it is unknown or another organisation's. */
export function requireLight(context, lightId) {
  const light = context.database.lights.get(lightId);
  if (!canAccessAirport(context, light?.airportId)) {
    throw new RequestError('light_not_found', `No light with id=${lightId}.`);
  }
  return light;
}

export function getLightFeed(context, airportId) {
  requireAirport(context, airportId);
  const { lights, faults, inspectionRounds } = listFeedRows(context.database, airportId);
  const getLatestChange = (rows) =>
    rows
      .map(({ updatedAt }) => updatedAt)
      .sort()
      .at(-1) ?? null;
  const latestChanges = {
    faults: getLatestChange(faults),
    inspectionRounds: getLatestChange(inspectionRounds),
  };
  return { status: 200, body: { ...createFeedPage(context, lights), latestChanges } };
}
