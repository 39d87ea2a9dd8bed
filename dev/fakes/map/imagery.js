/** The `imagery` field of an airport that has imagery. */
export const IMAGERY = {
  version: 'v1',
  bounds: [-2.01, 52.99, -1.99, 53.01],
  minZoom: 12,
  maxZoom: 17,
  tileSize: 256,
  tileCount: 140,
  byteCount: 12_340_000,
  attribution: 'Synthetic imagery',
};
