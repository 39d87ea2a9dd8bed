import { canAccessAirport, requireAirport } from './airports';
import { createFeedPage } from '../changes';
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
  const lights = [...context.database.lights.values()].filter((light) => light.airportId === airportId);
  return { status: 200, body: createFeedPage(context, lights) };
}
