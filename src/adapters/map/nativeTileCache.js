import { OfflineManager, TransformRequestManager } from '@maplibre/maplibre-react-native';

import { MAX_ZOOM } from '@domain/map/camera';

function buildPrefixPattern(prefix) {
  return `^${prefix.replace(/[^\w/:-]/g, '\\$&')}`;
}

/** Replaces the bearer tokens of the map's requests. Each is sent only to URLs that start with its key. */
function setTokens(tokensByUrlPrefix) {
  TransformRequestManager.clearHeaders();
  Object.entries(tokensByUrlPrefix).forEach(([prefix, token]) => {
    TransformRequestManager.addHeader({
      name: 'Authorization',
      value: `Bearer ${token}`,
      match: buildPrefixPattern(prefix),
    });
  });
}

async function findNativePack(id) {
  return (await OfflineManager.getPacks()).find(({ metadata }) => metadata.id === id);
}

function readProgress({ state, percentage }, incompleteStatus) {
  // Android reports NaN until it knows the number of tiles.
  return { status: state === 'complete' ? 'complete' : incompleteStatus, percentage: percentage || 0 };
}

/** @returns {Promise<import('@sync/createImagery').ImageryPack | null>} The pack as an earlier launch left it. */
async function getPack(id) {
  const pack = await findNativePack(id);
  return pack
    ? { version: pack.metadata.version, ...readProgress(await pack.status(), 'interrupted') }
    : null;
}

async function deletePack(id) {
  const pack = await findNativePack(id);
  if (!pack) return;
  OfflineManager.removeListener(pack.id);
  await OfflineManager.deletePack(pack.id);
}

/** MapLibre retries a failed request by itself, so an error lasts only until the next tile arrives. */
function createListeners(onProgress) {
  let percentage = 0;
  function handleProgress(pack, status) {
    const progress = readProgress(status, 'downloading');
    if (progress.status === 'complete' || progress.percentage !== percentage) onProgress(progress);
    percentage = progress.percentage;
  }
  return [handleProgress, () => onProgress({ status: 'interrupted', percentage })];
}

/**
 * Starts downloading the tiles of `styleUrl` within `bounds`. A pack of the same `version` is resumed, and
 * any other is replaced. `onProgress` receives `{status, percentage}` until the pack is complete or deleted.
 */
async function downloadPack({ id, version, bounds, styleUrl }, onProgress) {
  const listeners = createListeners(onProgress);
  const pack = await findNativePack(id);
  onProgress({ status: 'downloading', percentage: 0 });
  try {
    if (pack?.metadata.version === version) {
      // Only a stopped download repeats the requests that failed for good, such as with an expired token.
      await pack.pause();
      await OfflineManager.addListener(pack.id, ...listeners);
      await pack.resume();
    } else {
      await deletePack(id);
      // MapLibre limits the zoom range to that of the style's source.
      const options = {
        mapStyle: styleUrl,
        bounds,
        minZoom: 0,
        maxZoom: MAX_ZOOM,
        metadata: { id, version },
      };
      await OfflineManager.createPack(options, ...listeners);
    }
  } catch (error) {
    onProgress({ status: 'interrupted', percentage: 0 });
    throw error;
  }
}

export const nativeTileCache = { setTokens, getPack, downloadPack, deletePack };
