/** Returns the prefix of every URL that the map requests for an airport. */
export function getAirportUrlPrefix(baseUrl, airportId) {
  return `${baseUrl}/airports/${airportId}/`;
}

/** Returns the URL of the style from which the offline pack is downloaded. */
export function getImageryStyleUrl(baseUrl, airportId) {
  return `${getAirportUrlPrefix(baseUrl, airportId)}map-style?baseUrl=${encodeURIComponent(baseUrl)}`;
}

/**
 * Builds the raster source of an airport's imagery. Offline tiles are stored under their URL template, so
 * it must equal the one in the server's style.
 */
export function buildImagerySource(baseUrl, { id, imagery }) {
  return {
    tiles: [`${getAirportUrlPrefix(baseUrl, id)}tiles/{z}/{x}/{y}?v=${imagery.version}`],
    minzoom: imagery.minZoom,
    maxzoom: imagery.maxZoom,
    tileSize: imagery.tileSize,
  };
}

/** The imagery is dimmed, so that yellow and cyan dots stand out on sunlit concrete. */
export const IMAGERY_LAYER = { id: 'imagery', type: 'raster', paint: { 'raster-brightness-max': 0.7 } };
