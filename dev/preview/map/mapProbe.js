import { formatHexColor } from '@dev/fakes/map/formatHexColor';

const LIGHTS_ID = 'lights';
const CLOSE_UP_ZOOM = 20;

function readPixelColor(map, { x, y }) {
  const context = new OffscreenCanvas(1, 1).getContext('2d');
  const ratio = map.getPixelRatio();
  context.drawImage(map.getCanvas(), Math.floor(x * ratio), Math.floor(y * ratio), 1, 1, 0, 0, 1, 1);
  return formatHexColor(context.getImageData(0, 0, 1, 1).data);
}

function createMapProbe(map, callCounts) {
  async function getLightPosition(code) {
    const { features } = await map.getSource(LIGHTS_ID).getData();
    const feature = features.find(({ properties }) => properties.code === code);
    if (!feature) throw new Error(`The light source has no feature with code=${code}.`);
    return feature.geometry.coordinates;
  }

  return {
    isIdle: () => Boolean(map.getSource(LIGHTS_ID)) && map.loaded() && !map.isMoving(),

    getCallCounts: () => ({ ...callCounts }),

    /** Counts the lights rendered inside the viewport. */
    countDrawnLights: () =>
      new Set(map.queryRenderedFeatures({ layers: [LIGHTS_ID] }).map(({ id }) => id)).size,

    /** Returns the colour of the pixel at the light, which must be inside the viewport. */
    getLightColor: async (code) => readPixelColor(map, map.project(await getLightPosition(code))),

    /** Returns the light's position relative to the canvas. */
    async getLightPoint(code) {
      const { x, y } = map.project(await getLightPosition(code));
      return { x, y };
    },

    /** Shows the light in the upper part of the map, which the open side bar does not cover. */
    async jumpToLight(code) {
      const offset = [0, -map.getCanvas().clientHeight / 4];
      map.easeTo({ center: await getLightPosition(code), zoom: CLOSE_UP_ZOOM, offset, duration: 0 });
      await map.once('idle');
    },

    async jumpToMinZoom() {
      map.jumpTo({ zoom: map.getMinZoom() });
      await map.once('idle');
    },
  };
}

/**
 * Exposes the newest map to browser tests as `window.flarepathMap`.
 *
 * @returns {() => void} Restores the probe of the map that was mounted before.
 */
export function attachMapProbe(map, callCounts) {
  const previousProbe = window.flarepathMap;
  const probe = createMapProbe(map, callCounts);
  window.flarepathMap = probe;
  return () => {
    if (window.flarepathMap === probe) window.flarepathMap = previousProbe;
  };
}
