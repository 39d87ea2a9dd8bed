import { featureFilter } from '@maplibre/maplibre-gl-style-spec';
import { createContext, use, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import { useFeatureStates } from '@adapters/map/useFeatureStates';

import { createFakeTileCache } from './createFakeTileCache';
import { evaluatePaint } from './evaluatePaint';

const LAYOUT = { x: 0, y: 0, width: 390, height: 520 };
const LIGHTS_ID = 'lights';

const MapModelContext = createContext(null);

/** Holds what one map has been told to draw. */
function createMapModel() {
  const writtenStates = new Map();
  const callCounts = { setFeatureState: 0, sourceLoad: 0 };
  let camera = null;
  let features = [];
  let layer = {};

  function findFeature(code) {
    const feature = features.find(({ properties }) => properties.code === code);
    if (!feature) throw new Error(`The light source has no feature with code=${code}.`);
    return feature;
  }

  return {
    setCamera(nextCamera) {
      camera = nextCamera;
    },
    setData(sourceId, data) {
      callCounts.sourceLoad += 1;
      if (sourceId === LIGHTS_ID) features = JSON.parse(data).features;
    },
    setLayers(layers) {
      layer = layers.find(({ id }) => id === LIGHTS_ID) ?? layer;
    },
    setFeatureState(featureId, state) {
      callCounts.setFeatureState += 1;
      writtenStates.set(featureId, state);
    },
    getCamera: () => camera,
    getCallCounts: () => ({ ...callCounts }),
    countDrawnLights() {
      const { filter } = featureFilter(layer.filter, 'filter');
      return features.filter((feature) => filter({ zoom: 0 }, feature)).length;
    },
    getLightPosition: (code) => findFeature(code).geometry.coordinates,
    getLightColor(code) {
      const feature = findFeature(code);
      return evaluatePaint(layer, 'circle-color', { feature, state: writtenStates.get(feature.id) });
    },
  };
}

function GeoJsonSource({ id, data, layers, featureStates }) {
  const model = use(MapModelContext);
  useEffect(() => model.setData(id, data), [model, id, data]);
  useEffect(() => model.setLayers(layers), [model, layers]);
  useFeatureStates(featureStates, model.setFeatureState);
  return <View testID={`map-source-${id}`} />;
}

function RasterSource({ tiles }) {
  return <View testID="map-imagery" tiles={tiles} />;
}

function Marker({ onPress, children }) {
  return <View onPress={onPress}>{children}</View>;
}

/** Creates the components of `nativeMap` without a renderer, and functions that inspect the newest map. */
export function createFakeMap() {
  const mountedModels = new Set();
  const getModel = () => [...mountedModels].at(-1) ?? createMapModel();

  function MapView({ ref, initialCamera, onCameraIdle, onGestureStart, onLayout, onPress, children }) {
    const [model] = useState(createMapModel);
    const hasCamera = initialCamera !== null;

    const initializeMap = useEffectEvent(() =>
      hasCamera ? model.setCamera(initialCamera) : onLayout({ nativeEvent: { layout: LAYOUT } }),
    );
    useEffect(() => {
      initializeMap();
      mountedModels.add(model);
      return () => mountedModels.delete(model);
    }, [model, hasCamera]);

    useImperativeHandle(ref, () => ({
      moveCamera(camera) {
        model.setCamera(camera);
        onCameraIdle?.(camera);
      },
    }));

    return (
      hasCamera && (
        <View testID="map" onMapPress={onPress} onGestureStart={onGestureStart}>
          <MapModelContext value={model}>{children}</MapModelContext>
        </View>
      )
    );
  }

  return {
    MapView,
    GeoJsonSource,
    RasterSource,
    Marker,
    tileCache: createFakeTileCache(),
    getCamera: () => getModel().getCamera(),
    getCallCounts: () => getModel().getCallCounts(),
    countDrawnLights: () => getModel().countDrawnLights(),
    /** The result is the argument of `fireEvent(screen.getByTestId('map'), 'mapPress', position)`. */
    getLightPosition: (code) => getModel().getLightPosition(code),
    getLightColor: (code) => getModel().getLightColor(code),
  };
}
