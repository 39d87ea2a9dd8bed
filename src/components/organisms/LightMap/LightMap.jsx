import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@context/AdaptersContext';
import { findPressedLight } from '@domain/map/hitTest';
import { buildLightLayers } from '@domain/map/lightLayers';
import { buildBaseStyle, buildPlanLayers, serializePlan } from '@domain/map/planStyle';
import { mapColors } from '@themes/map';

import { MapControls } from './MapControls';
import { PlanLabels } from './PlanLabels';
import { useLightSource } from './useLightSource';
import { useMapCamera } from './useMapCamera';

const BASE_STYLE = buildBaseStyle(mapColors);
const PLAN_LAYERS = buildPlanLayers(mapColors);

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.ground },
  map: { flex: 1 },
});

/**
 * Draws `lights` on the airfield plan. A changed light is recoloured in place, and a new `view` only
 * changes paint, so neither reloads the lights.
 *
 * @param {object} props
 * @param {import('@services/api/types').Light[]} props.lights At least one, as `useLights` returns them.
 * @param {object | null} props.plan
 * @param {import('@domain/map/views').MapView} props.view Memoised by the caller.
 * @param {number} [props.bottomInset] The height at the bottom that another view covers.
 * @param {(light: import('@services/api/types').Light) => void} props.onPressLight
 */
export function LightMap({ lights, plan, view, bottomInset = 0, onPressLight }) {
  const { MapView, GeoJsonSource } = useAdapters().map;
  const { size, idleCamera, cameraStore, moveCamera, fitLights, mapViewProps } = useMapCamera(
    lights,
    bottomInset,
  );
  const { data, featureStates } = useLightSource(lights);
  const lightLayers = useMemo(() => buildLightLayers(view, mapColors), [view]);
  const planData = useMemo(() => serializePlan(plan), [plan]);

  function handlePress(position) {
    const light = findPressedLight(lights, { position, zoom: cameraStore.getState().zoom, view });
    if (light) onPressLight(light);
  }

  return (
    <View style={styles.container}>
      <MapView {...mapViewProps} mapStyle={BASE_STYLE} onPress={handlePress} style={styles.map}>
        <GeoJsonSource id="plan" data={planData} layers={PLAN_LAYERS} />
        <GeoJsonSource id="lights" data={data} layers={lightLayers} featureStates={featureStates} />
        {size && <PlanLabels plan={plan} camera={idleCamera} size={size} />}
      </MapView>
      {size && (
        <MapControls
          mapHeight={size.height}
          bottomInset={bottomInset}
          cameraStore={cameraStore}
          onMoveCamera={moveCamera}
          onFit={fitLights}
        />
      )}
    </View>
  );
}
