import { createJpegBytes } from '../../createJpegBytes';
import { requireAirport } from './airports';

const EMPTY_PLAN = { type: 'FeatureCollection', features: [] };

export function getPlan(context, airportId) {
  requireAirport(context, airportId);
  return { status: 200, body: context.database.plansByAirportId.get(airportId) ?? EMPTY_PLAN };
}

export function getMapStyle(context, airportId) {
  const { imagery } = requireAirport(context, airportId);
  const style = { version: 8, sources: {}, layers: [] };
  if (imagery) {
    const { version, bounds, minZoom: minzoom, maxZoom: maxzoom, tileSize } = imagery;
    const tiles = [
      `${context.query.baseUrl ?? context.origin}/airports/${airportId}/tiles/{z}/{x}/{y}?v=${version}`,
    ];
    style.sources.imagery = { type: 'raster', tiles, bounds, minzoom, maxzoom, tileSize };
    style.layers.push({ id: 'imagery', type: 'raster', source: 'imagery' });
  }
  return { status: 200, body: style };
}

/** An airport seeded with `imagery` has a generated tile at every address. */
export function getTile(context, airportId) {
  return requireAirport(context, airportId).imagery
    ? { status: 200, body: createJpegBytes() }
    : { status: 204 };
}
