import * as MapLibre from '@maplibre/maplibre-react-native';
import { createContext, use, useCallback, useImperativeHandle, useReducer, useRef } from 'react';
import { View } from 'react-native';

import { MAX_ZOOM, MIN_ZOOM } from '@domain/map/camera';

import { nativeTileCache } from './nativeTileCache';
import { useFeatureStates } from './useFeatureStates';

/** @typedef {import('@domain/map/camera').Camera} Camera */
/** @typedef {import('@domain/map/projection').Position} Position */

// Feature state lives in the renderer, which Android recreates with its surface, as after another screen
// covered the map. The version is 0 until a renderer exists and rises whenever state may have been lost.
const RendererVersionContext = createContext(0);

/**
 * @param {object} props
 * @param {import('react').Ref<{moveCamera(camera: Camera): void}>} props.ref
 * @param {object} props.mapStyle Must not change, because that recreates every source.
 * @param {Camera | null} props.initialCamera The map is created once this is set, so it can depend on layout.
 * @param {(camera: Camera) => void} [props.onCameraChange] Called for each frame of a movement.
 * @param {(camera: Camera) => void} [props.onCameraIdle] Called when a movement ends.
 * @param {() => void} [props.onGestureStart] Called when the user starts to move the map.
 * @param {(position: Position) => void} [props.onPress]
 */
function MapView({
  ref,
  mapStyle,
  initialCamera,
  onCameraChange,
  onCameraIdle,
  onGestureStart,
  onPress,
  children,
  ...viewProps
}) {
  const cameraRef = useRef(null);
  const [rendererVersion, incrementRendererVersion] = useReducer((version) => version + 1, 0);

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => cameraRef.current?.easeTo(camera) }), []);

  return (
    <View {...viewProps}>
      {initialCamera && (
        <RendererVersionContext value={rendererVersion}>
          <MapLibre.Map
            mapStyle={mapStyle}
            // Unlike a SurfaceView, a TextureView follows screen transitions and rounded corners.
            androidView="texture"
            attribution={false}
            compass={false}
            logo={false}
            touchPitch={false}
            onPress={(event) => onPress?.(event.nativeEvent.lngLat)}
            onRegionWillChange={(event) => event.nativeEvent.userInteraction && onGestureStart?.()}
            onRegionIsChanging={(event) => onCameraChange?.(readCamera(event))}
            onRegionDidChange={(event) => onCameraIdle?.(readCamera(event))}
            onWillStartRenderingMap={incrementRendererVersion}
            onDidFinishLoadingMap={incrementRendererVersion}
          >
            <MapLibre.Camera
              ref={cameraRef}
              initialViewState={initialCamera}
              minZoom={MIN_ZOOM}
              maxZoom={MAX_ZOOM}
            />
            {children}
          </MapLibre.Map>
        </RendererVersionContext>
      )}
    </View>
  );
}

function readCamera({ nativeEvent: { center, zoom, bearing } }) {
  return { center, zoom, bearing };
}

/**
 * @param {object} props
 * @param {string} props.id
 * @param {string} props.data Serialised GeoJSON. A new value reloads the source.
 * @param {object[]} props.layers Style layers without `source`. Only `paint` and `filter` may change.
 * @param {Map<number, object>} [props.featureStates] State by feature id. Each new entry is one native call.
 */
function GeoJsonSource({ id, data, layers, featureStates }) {
  const sourceRef = useRef(null);
  const rendererVersion = use(RendererVersionContext);

  const writeState = useCallback(
    (featureId, state) => {
      if (rendererVersion === 0) return;
      sourceRef.current.setFeatureState({ id: featureId }, state).catch((error) => {
        // onDidFinishLoadingMap follows the attachment, and every state is written again then.
        if (error.code !== 'source_not_attached') throw error;
      });
    },
    [rendererVersion],
  );
  useFeatureStates(featureStates, writeState);

  return (
    <MapLibre.GeoJSONSource ref={sourceRef} id={id} data={data}>
      {layers.map((layer) => (
        <MapLibre.Layer key={layer.id} {...layer} />
      ))}
    </MapLibre.GeoJSONSource>
  );
}

/** Draws raster tiles as `layer`, below the layer `beforeId`. The other props are those of a style source. */
function RasterSource({ layer, beforeId, ...source }) {
  return (
    // A native source cannot change its tiles, so the key replaces it.
    <MapLibre.RasterSource key={source.tiles[0]} {...source}>
      <MapLibre.Layer {...layer} beforeId={beforeId} />
    </MapLibre.RasterSource>
  );
}

/**
 * Pins the `anchor` of one view, such as 'bottom-left', to `position`, moved by `offset` in screen points.
 * Unlike a symbol layer, it needs no glyphs, so it works offline.
 */
function Marker({ position, anchor, offset, onPress, children }) {
  function handlePress(event) {
    // Otherwise the event bubbles to the map's own onPress.
    event.stopPropagation();
    onPress();
  }

  return (
    <MapLibre.Marker lngLat={position} anchor={anchor} offset={offset} onPress={onPress && handlePress}>
      {children}
    </MapLibre.Marker>
  );
}

export const nativeMap = { MapView, GeoJsonSource, RasterSource, Marker, tileCache: nativeTileCache };
