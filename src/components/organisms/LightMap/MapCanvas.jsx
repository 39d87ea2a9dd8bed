import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '@context/AdaptersContext';
import { IMAGERY_LAYER } from '@domain/map/imagery';
import { buildLightLayers, EXCLUDED_LIGHTS_LAYER_ID } from '@domain/map/lightLayers';
import { buildBaseStyle, buildPlanLayers, serializePlan } from '@domain/map/planStyle';
import { mapColors } from '@themes/map';

import { useLightSource } from './useLightSource';

const BASE_STYLE = buildBaseStyle(mapColors);
const PLAN_LAYERS = buildPlanLayers(mapColors);

const styles = StyleSheet.create({ map: { flex: 1, backgroundColor: mapColors.ground } });

/**
 * Draws `lights` on the airfield plan or its imagery. A changed light is recoloured in place, and a new
 * `view`, `filter` or `selectedCode` only restyles the layers, so none of them reloads the lights.
 * Other props go to the adapter's MapView.
 *
 * @param {object} props
 * @param {import('@services/api/types').Light[]} props.lights As `useLights` returns them.
 * @param {object | null} props.plan It shows wherever the imagery has no tile.
 * @param {object} [props.imagerySource]
 * @param {import('@domain/map/views').MapView} props.view Memoised by the caller.
 * @param {import('@domain/map/lightFilter').LightFilter} props.filter Memoised by the caller.
 */
export function MapCanvas({
  lights,
  plan,
  imagerySource,
  view,
  filter,
  selectedCode,
  children,
  ...mapViewProps
}) {
  const { MapView, GeoJsonSource, RasterSource } = useAdapters().map;
  const planData = useMemo(() => serializePlan(plan), [plan]);
  const { data, featureStates } = useLightSource(lights);
  const hasOutline = Boolean(imagerySource);
  const layers = useMemo(
    () => buildLightLayers({ view, filter, selectedCode, hasOutline }, mapColors),
    [view, filter, selectedCode, hasOutline],
  );
  return (
    <MapView {...mapViewProps} mapStyle={BASE_STYLE} style={styles.map}>
      <GeoJsonSource id="plan" data={planData} layers={PLAN_LAYERS} />
      <GeoJsonSource id="lights" data={data} layers={layers} featureStates={featureStates} />
      {imagerySource && (
        <RasterSource
          id="imagery"
          {...imagerySource}
          layer={IMAGERY_LAYER}
          beforeId={EXCLUDED_LIGHTS_LAYER_ID}
        />
      )}
      {children}
    </MapView>
  );
}
