import { RequestError } from '../errors';

export function canAccessAirport({ database, user }, airportId) {
  return database.orgIdsByTenantId.get(database.airports.get(airportId)?.tenantId) === user.orgId;
}

/** Returns the airport, or throws 404 when it is unknown or another organisation's. */
export function requireAirport(context, airportId) {
  if (!canAccessAirport(context, airportId)) {
    throw new RequestError('airport_not_found', `No airport with id=${airportId}.`);
  }
  return context.database.airports.get(airportId);
}

export function listAirports(context) {
  const { icao, tenantId } = context.query;
  const items = [...context.database.airports.values()].filter(
    (airport) =>
      canAccessAirport(context, airport.id) &&
      (!icao || airport.icao === icao.toUpperCase()) &&
      (!tenantId || airport.tenantId === tenantId),
  );
  return { status: 200, body: { items } };
}

export function getAirport(context, airportId) {
  return { status: 200, body: requireAirport(context, airportId) };
}
