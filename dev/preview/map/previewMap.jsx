import 'maplibre-gl/dist/maplibre-gl.css';

import * as maplibre from 'maplibre-gl';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import { useFeatureStates } from '@adapters/map/useFeatureStates';
import { MAX_ZOOM, MIN_ZOOM } from '@domain/map/camera';

import { attachMapProbe } from './mapProbe';
import { getCachedTileTemplate, previewTileCache } from './previewTileCache';

const CONTAINER_STYLE = { position: 'absolute', inset: 0 };

const MapContext = createContext(null);

function createMap(container, mapStyle, camera) {
  maplibre.setWorkerUrl('/maplibre-gl-worker.mjs');
  return new maplibre.Map({
    container,
    style: mapStyle,
    ...camera,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    attributionControl: false,
    fadeDuration: 0,
    // The probe reads pixels back from the canvas.
    canvasContextAttributes: { preserveDrawingBuffer: true },
  });
}

function readCamera(map) {
  return { center: map.getCenter().toArray(), zoom: map.getZoom(), bearing: map.getBearing() };
}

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
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const [context, setContext] = useState(null);
  const hasCamera = initialCamera !== null;

  const createInitialMap = useEffectEvent(() => createMap(containerRef.current, mapStyle, initialCamera));
  const handleMoveStart = useEffectEvent((event) => event.originalEvent && onGestureStart?.());
  const handleMove = useEffectEvent((event) => onCameraChange?.(readCamera(event.target)));
  const handleMoveEnd = useEffectEvent((event) => onCameraIdle?.(readCamera(event.target)));
  const handleClick = useEffectEvent((event) => onPress?.(event.lngLat.toArray()));

  useEffect(() => {
    if (!hasCamera) return undefined;
    const map = createInitialMap();
    mapRef.current = map;
    const callCounts = { setFeatureState: 0, sourceLoad: 0 };
    const detachProbe = attachMapProbe(map, callCounts);
    map.on('movestart', (event) => handleMoveStart(event));
    map.on('move', (event) => handleMove(event));
    map.on('moveend', (event) => handleMoveEnd(event));
    map.on('click', (event) => handleClick(event));
    // A tile that fails to load is expected offline.
    map.on('error', ({ error, tile }) => tile ?? console.error(error));
    map.once('style.load', () => setContext({ map, countCall: (name) => (callCounts[name] += 1) }));
    return () => {
      detachProbe();
      map.remove();
    };
  }, [hasCamera]);

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => mapRef.current?.easeTo(camera) }), []);

  return (
    <View {...viewProps}>
      <div ref={containerRef} style={CONTAINER_STYLE} />
      {context && <MapContext value={context}>{children}</MapContext>}
    </View>
  );
}

/** A source stays mounted for as long as its map, which disposes of it. */
function GeoJsonSource({ id, data, layers, featureStates }) {
  const { map, countCall } = use(MapContext);

  useEffect(() => {
    countCall('sourceLoad');
    const source = map.getSource(id);
    if (source) source.setData(JSON.parse(data));
    else map.addSource(id, { type: 'geojson', data: JSON.parse(data) });
  }, [map, countCall, id, data]);

  useEffect(() => {
    layers.forEach((layer) => applyLayer(map, { ...layer, source: id }));
  }, [map, id, layers]);

  const writeState = useCallback(
    (featureId, state) => {
      countCall('setFeatureState');
      map.setFeatureState({ source: id, id: featureId }, state);
    },
    [map, countCall, id],
  );
  useFeatureStates(featureStates, writeState);

  return null;
}

function applyLayer(map, { beforeId, ...layer }) {
  if (!map.getLayer(layer.id)) {
    map.addLayer(layer, beforeId);
    return;
  }
  map.setFilter(layer.id, layer.filter);
  Object.entries(layer.paint).forEach(([name, value]) => map.setPaintProperty(layer.id, name, value));
}

function RasterSource({ id, tiles: [template], minzoom, maxzoom, tileSize, layer, beforeId }) {
  const { map } = use(MapContext);

  useEffect(() => {
    map.addSource(id, {
      type: 'raster',
      tiles: [getCachedTileTemplate(template)],
      minzoom,
      maxzoom,
      tileSize,
    });
    map.addLayer({ ...layer, source: id }, beforeId);
    return () => {
      // A removed map has no style.
      if (map.getStyle()) map.removeLayer(layer.id).removeSource(id);
    };
  }, [map, id, template, minzoom, maxzoom, tileSize, layer, beforeId]);

  return null;
}

function Marker({ position: [lon, lat], anchor, offset, onPress, children }) {
  const { map } = use(MapContext);
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new maplibre.Marker({ element, anchor, offset }).setLngLat([lon, lat]).addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, element, anchor, offset, lon, lat]);

  useEffect(() => {
    if (!onPress) return undefined;
    function handleClick(event) {
      event.stopPropagation();
      onPress();
    }
    element.addEventListener('click', handleClick);
    return () => element.removeEventListener('click', handleClick);
  }, [element, onPress]);

  return createPortal(children, element);
}

/** The components of `nativeMap`, drawn by maplibre-gl. */
export const previewMap = { MapView, GeoJsonSource, RasterSource, Marker, tileCache: previewTileCache };
