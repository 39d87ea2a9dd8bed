import { featureFilter } from '@maplibre/maplibre-gl-style-spec';
import { useCallback, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { useFeatureStates } from '@adapters/map/useFeatureStates';

import { createFakeTileCache } from './createFakeTileCache';
import { evaluatePaint } from './evaluatePaint';

const LAYOUT = { x: 0, y: 0, width: 390, height: 520 };
const LIGHTS_ID = 'lights';

function RasterSource({ tiles }) {
  return <View testID="map-imagery" tiles={tiles} />;
}

function Marker({ onPress, children }) {
  return <View onPress={onPress}>{children}</View>;
}

/** Creates the components of `nativeMap` without a renderer, and functions that inspect what they hold. */
export function createFakeMap() {
  const featuresBySource = new Map();
  const layersBySource = new Map();
  const writtenStates = new Map();
  const callCounts = { setFeatureState: 0, sourceLoad: 0 };
  let camera = null;

  function setCamera(nextCamera) {
    camera = nextCamera;
  }

  function MapView({ ref, initialCamera, onCameraIdle, onLayout, onPress, children }) {
    const hasCamera = initialCamera !== null;
    const emitLayout = useEffectEvent(() => onLayout({ nativeEvent: { layout: LAYOUT } }));
    const applyInitialCamera = useEffectEvent(() => setCamera(initialCamera));

    useEffect(() => {
      if (hasCamera) applyInitialCamera();
      else emitLayout();
      return () => writtenStates.clear();
    }, [hasCamera]);

    useImperativeHandle(ref, () => ({
      moveCamera(nextCamera) {
        setCamera(nextCamera);
        onCameraIdle(nextCamera);
      },
    }));

    return (
      hasCamera && (
        <View testID="map" onMapPress={onPress}>
          {children}
        </View>
      )
    );
  }

  function GeoJsonSource({ id, data, layers, featureStates }) {
    useEffect(() => {
      callCounts.sourceLoad += 1;
      featuresBySource.set(id, JSON.parse(data).features);
      return () => featuresBySource.delete(id);
    }, [id, data]);

    useEffect(() => {
      layersBySource.set(id, layers);
    }, [id, layers]);

    const writeState = useCallback((featureId, state) => {
      callCounts.setFeatureState += 1;
      writtenStates.set(featureId, state);
    }, []);
    useFeatureStates(featureStates, writeState);

    return null;
  }

  function getLightsLayer() {
    return layersBySource.get(LIGHTS_ID)?.find(({ id }) => id === LIGHTS_ID);
  }

  function countDrawnLights() {
    const { filter } = featureFilter(getLightsLayer()?.filter, 'filter');
    return getLightFeatures().filter((feature) => filter({ zoom: 0 }, feature)).length;
  }

  function getLightFeatures() {
    return featuresBySource.get(LIGHTS_ID) ?? [];
  }

  function findLightFeature(code) {
    const feature = getLightFeatures().find(({ properties }) => properties.code === code);
    if (!feature) throw new Error(`The light source has no feature with code=${code}.`);
    return feature;
  }

  return {
    MapView,
    GeoJsonSource,
    RasterSource,
    Marker,
    tileCache: createFakeTileCache(),
    getCamera: () => camera,
    getCallCounts: () => ({ ...callCounts }),
    countDrawnLights,
    /** The result is the argument of `fireEvent(screen.getByTestId('map'), 'mapPress', position)`. */
    getLightPosition: (code) => findLightFeature(code).geometry.coordinates,
    getLightColor(code) {
      const feature = findLightFeature(code);
      return evaluatePaint(getLightsLayer(), 'circle-color', {
        feature,
        state: writtenStates.get(feature.id),
      });
    },
  };
}
