import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LightMap } from '@components/organisms/LightMap/LightMap';
import { AirportContext } from '@context/AirportContext';
import { useRuntime } from '@context/RuntimeContext';
import { NO_FILTER } from '@domain/map/lightFilter';
import { usePlan } from '@hooks/usePlan';
import { useRuntimeStore } from '@hooks/useRuntimeStore';
import { sizes, spacing } from '@themes/tokens';

import { LayersDialog } from './LayersDialog';
import { LocationDeniedDialog } from './LocationDeniedDialog';
import { NearestLights } from './NearestLights';

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  chips: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.sm,
    right: sizes.touchTarget + spacing.lg,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
});

function useVisibleImagery(airport) {
  const { imagery } = useRuntime();
  const isSatellite = useRuntimeStore('mapView', (state) => state.baseMap === 'satellite');
  if (!isSatellite || !airport.imagery) return null;
  return { source: imagery.getSource(airport), attribution: airport.imagery.attribution };
}

/**
 * A LightMap on which the user picks a light, by a tap or from the list of the nearest ones. `onPickLights`
 * receives one light, or several, nearest first, when a tap is ambiguous.
 * `children` are chips for its top left corner. Other props go to LightMap.
 */
export function AirfieldMap({
  airport,
  lights,
  view,
  filter = NO_FILTER,
  onPickLights,
  onPressGround,
  children,
  ...mapProps
}) {
  const { position } = useRuntime();
  const plan = usePlan(airport.id);
  const imagery = useVisibleImagery(airport);
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  async function requestPosition() {
    const isGranted = await position.requestPermission();
    if (!isGranted) setDialog('locationDenied');
    return isGranted;
  }

  return (
    <AirportContext value={airport.id}>
      <View style={styles.container}>
        <LightMap
          {...mapProps}
          lights={lights}
          plan={plan}
          imagery={imagery}
          view={view}
          filter={filter}
          onPress={(candidates) => (candidates.length > 0 ? onPickLights(candidates) : onPressGround?.())}
          onPressLayers={() => setDialog('layers')}
          onRequestPosition={requestPosition}
        />
        <View style={styles.chips}>
          {children}
          <NearestLights
            lights={lights}
            filter={filter}
            view={view}
            onChoose={(light) => onPickLights([light])}
          />
        </View>
      </View>
      {dialog === 'layers' && (
        <LayersDialog airport={airport} hasPlan={plan !== null} onDismiss={closeDialog} />
      )}
      {dialog === 'locationDenied' && <LocationDeniedDialog onDismiss={closeDialog} />}
    </AirportContext>
  );
}
