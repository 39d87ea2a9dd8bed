import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@context/AdaptersContext';
import { findPressedLights } from '@domain/map/hitTest';
import { IMAGERY_LAYER } from '@domain/map/imagery';
import { buildLightLayers, EXCLUDED_LIGHTS_LAYER_ID } from '@domain/map/lightLayers';
import { buildBaseStyle, buildPlanLayers, serializePlan } from '@domain/map/planStyle';
import { mapColors } from '@themes/map';

import { LightCallout } from './LightCallout';
import { MapControls } from './MapControls';
import { PlanLabels } from './PlanLabels';
import { useLightSource } from './useLightSource';
import { useMapCamera } from './useMapCamera';

/** @typedef {import('@services/api/types').Light} Light */

const BASE_STYLE = buildBaseStyle(mapColors);
const PLAN_LAYERS = buildPlanLayers(mapColors);

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.ground },
  map: { flex: 1 },
});

function LightSource({ lights, view, filter, selectedCode, hasOutline }) {
  const { GeoJsonSource } = useAdapters().map;
  const { data, featureStates } = useLightSource(lights);
  const layers = useMemo(
    () => buildLightLayers({ view, filter, selectedCode, hasOutline }, mapColors),
    [view, filter, selectedCode, hasOutline],
  );
  return <GeoJsonSource id="lights" data={data} layers={layers} featureStates={featureStates} />;
}

/**
 * Draws `lights` on the airfield plan or its imagery. A changed light is recoloured in place, and a new
 * `view`, `filter` or `selection` only restyles the layers, so none of them reloads the lights.
 *
 * @param {object} props
 * @param {Light[]} props.lights At least one, as `useLights` returns them.
 * @param {object | null} props.plan It shows wherever the imagery has no tile.
 * @param {{source: object, attribution: string | null} | null} [props.imagery]
 * @param {import('@domain/map/views').MapView} props.view Memoised by the caller.
 * @param {import('@domain/map/lightFilter').LightFilter} props.filter Memoised by the caller.
 * @param {{lightId?: string}} [props.selection] Marks a light. Each new object moves the camera to it.
 * @param {number} [props.bottomInset] The height at the bottom that another view covers.
 * @param {object[]} [props.actions] The IconButton props of further controls.
 * @param {(lights: Light[]) => void} props.onPress Receives the candidates, nearest first; none for bare ground.
 */
export function LightMap({
  lights,
  plan,
  imagery,
  view,
  filter,
  selection,
  bottomInset = 0,
  actions = [],
  onPress,
}) {
  const { MapView, GeoJsonSource, RasterSource } = useAdapters().map;
  const selectedId = selection?.lightId;
  const selectedLight = useMemo(
    () => selectedId && lights.find(({ id }) => id === selectedId),
    [lights, selectedId],
  );
  const camera = useMapCamera({ lights, filter, selection, selectedLight, bottomInset });
  const planData = useMemo(() => serializePlan(plan), [plan]);

  function handlePress(position) {
    const shownLights = new Set(filter.filterLights(lights));
    if (selectedLight) shownLights.add(selectedLight);
    onPress(findPressedLights([...shownLights], { position, zoom: camera.store.getState().zoom, view }));
  }

  return (
    <View style={styles.container}>
      <MapView {...camera.mapViewProps} mapStyle={BASE_STYLE} onPress={handlePress} style={styles.map}>
        <GeoJsonSource id="plan" data={planData} layers={PLAN_LAYERS} />
        <LightSource
          lights={lights}
          view={view}
          filter={filter}
          selectedCode={selectedLight?.code}
          hasOutline={Boolean(imagery)}
        />
        {imagery && (
          <RasterSource
            id="imagery"
            {...imagery.source}
            layer={IMAGERY_LAYER}
            beforeId={EXCLUDED_LIGHTS_LAYER_ID}
          />
        )}
        {camera.size && <PlanLabels plan={plan} camera={camera.idleCamera} size={camera.size} />}
        {selectedLight && (
          <LightCallout key={selectedId} light={selectedLight} onPress={() => onPress([selectedLight])} />
        )}
      </MapView>
      {camera.size && (
        <MapControls
          camera={camera}
          bottomInset={bottomInset}
          actions={actions}
          attribution={imagery?.attribution}
        />
      )}
    </View>
  );
}
