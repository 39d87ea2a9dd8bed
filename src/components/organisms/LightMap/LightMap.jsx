import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPressedLights } from '@domain/map/hitTest';

import { LightCallout } from './LightCallout';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { OwnPositionSource } from './OwnPositionSource';
import { PlanLabels } from './PlanLabels';
import { useMapCamera } from './useMapCamera';

/** @typedef {import('@services/api/types').Light} Light */

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });

/**
 * A MapCanvas that the user can move and press, with labels, controls and the phone's position.
 *
 * @param {object} props `plan`, `view` and `filter` are MapCanvas's.
 * @param {Light[]} props.lights At least one, unless there is a plan.
 * @param {{source: object, attribution: string | null} | null} props.imagery
 * @param {{lightId?: string}} [props.selection] Marks a light. Each new object moves the camera to it.
 * @param {number} [props.bottomInset] The height at the bottom that another view covers.
 * @param {(lights: Light[]) => void} props.onPress Receives the candidates, nearest first; none for bare ground.
 * @param {() => void} props.onPressLayers
 * @param {() => Promise<boolean>} props.onRequestPosition Resolves with whether the position may be used.
 */
export function LightMap({
  lights,
  plan,
  imagery,
  view,
  filter,
  selection,
  bottomInset = 0,
  onPress,
  onPressLayers,
  onRequestPosition,
}) {
  const selectedId = selection?.lightId;
  const selectedLight = useMemo(
    () => selectedId && lights.find(({ id }) => id === selectedId),
    [lights, selectedId],
  );
  const camera = useMapCamera({ lights, plan, filter, selection, selectedLight, bottomInset });

  function handlePress(position) {
    const shownLights = new Set(filter.filterLights(lights));
    if (selectedLight) shownLights.add(selectedLight);
    onPress(findPressedLights([...shownLights], { position, zoom: camera.store.getState().zoom, view }));
  }

  async function handlePressLocate() {
    if (await onRequestPosition()) camera.startFollowing();
  }

  return (
    <View style={styles.container}>
      <MapCanvas
        {...camera.mapViewProps}
        lights={lights}
        plan={plan}
        imagerySource={imagery?.source}
        view={view}
        filter={filter}
        selectedCode={selectedLight?.code}
        onPress={handlePress}
      >
        <OwnPositionSource onMove={camera.handleOwnPosition} />
        {camera.size && <PlanLabels plan={plan} camera={camera.idleCamera} size={camera.size} />}
        {selectedLight && (
          <LightCallout key={selectedId} light={selectedLight} onPress={() => onPress([selectedLight])} />
        )}
      </MapCanvas>
      {camera.size && (
        <MapControls
          camera={camera}
          bottomInset={bottomInset}
          attribution={imagery?.attribution}
          onPressLayers={onPressLayers}
          onPressLocate={handlePressLocate}
        />
      )}
    </View>
  );
}
