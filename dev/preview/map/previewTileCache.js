import { addProtocol, MercatorCoordinate } from 'maplibre-gl';

const PROTOCOL = 'cached';
const MANIFEST_URL = '/imagery-pack.json';
const BATCH_SIZE = 8;

const abortControllersById = new Map();
let tokensByUrlPrefix = {};

async function fetchWithToken(url, signal) {
  const prefix = Object.keys(tokensByUrlPrefix).find((candidate) => url.startsWith(candidate));
  const headers = prefix ? { Authorization: `Bearer ${tokensByUrlPrefix[prefix]}` } : {};
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}.`);
  return response;
}

addProtocol(PROTOCOL, async (request, { signal }) => {
  const url = request.url.replace(`${PROTOCOL}://`, '');
  const response = (await caches.match(url, { ignoreVary: true })) ?? (await fetchWithToken(url, signal));
  return { data: await response.arrayBuffer() };
});

/** Returns the template of the same tiles, read from an offline pack where one has them. */
export function getCachedTileTemplate(template) {
  return `${PROTOCOL}://${template}`;
}

function listTileUrls({ tiles: [template], bounds: [west, south, east, north], minzoom, maxzoom }) {
  const first = MercatorCoordinate.fromLngLat([west, north]);
  const last = MercatorCoordinate.fromLngLat([east, south]);
  const urls = [];
  for (let zoom = minzoom; zoom <= maxzoom; zoom += 1) {
    for (let x = Math.floor(first.x * 2 ** zoom); x < last.x * 2 ** zoom; x += 1) {
      for (let y = Math.floor(first.y * 2 ** zoom); y < last.y * 2 ** zoom; y += 1) {
        urls.push(template.replace('{z}/{x}/{y}', `${zoom}/${x}/${y}`));
      }
    }
  }
  return urls;
}

function getCacheName(id) {
  return `imagery/${id}`;
}

async function storeTiles({ id, version, styleUrl }, onProgress, signal) {
  const cache = await caches.open(getCacheName(id));
  const style = await (await fetchWithToken(styleUrl, signal)).json();
  const urls = listTileUrls(style.sources.imagery);
  for (let index = 0; index < urls.length; index += BATCH_SIZE) {
    const batch = urls.slice(index, index + BATCH_SIZE);
    await Promise.all(batch.map(async (url) => cache.put(url, await fetchWithToken(url, signal))));
    onProgress({ status: 'downloading', percentage: (100 * index) / urls.length });
  }
  const progress = { status: 'complete', percentage: 100 };
  await cache.put(MANIFEST_URL, Response.json({ version, ...progress }));
  onProgress(progress);
}

async function deletePack(id) {
  abortControllersById.get(id)?.abort();
  await caches.delete(getCacheName(id));
}

/** The interface of `nativeTileCache` on the browser's Cache Storage. An interrupted download starts again. */
export const previewTileCache = {
  setTokens(tokens) {
    tokensByUrlPrefix = tokens;
  },
  async getPack(id) {
    return (await caches.match(MANIFEST_URL, { cacheName: getCacheName(id) }))?.json() ?? null;
  },
  async downloadPack(pack, onProgress) {
    await deletePack(pack.id);
    const controller = new AbortController();
    abortControllersById.set(pack.id, controller);
    const reportProgress = (progress) => !controller.signal.aborted && onProgress(progress);
    reportProgress({ status: 'downloading', percentage: 0 });
    storeTiles(pack, reportProgress, controller.signal).catch(() =>
      reportProgress({ status: 'interrupted', percentage: 0 }),
    );
  },
  deletePack,
};
