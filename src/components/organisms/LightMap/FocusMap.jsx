import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { useAdapters } from '@context/AdaptersContext';
import { getRouteCamera } from '@domain/map/camera';
import { NO_FILTER } from '@domain/map/lightFilter';
import { usePlan } from '@hooks/usePlan';
import { mapColors } from '@themes/map';
import { radius, spacing } from '@themes/tokens';

import { MapCanvas } from './MapCanvas';
import { OwnPositionSource } from './OwnPositionSource';

const LABEL_OFFSET = [0, -18];

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none', borderRadius: radius.card },
  marker: { alignItems: 'center' },
  bubble: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: mapColors.ring,
  },
  pointer: {
    borderWidth: 6,
    borderBottomWidth: 0,
    borderColor: 'transparent',
    borderTopColor: mapColors.ring,
  },
});

/**
 * A close-up that stays on `light` and marks it with `label`. It ignores touches, so that a glove cannot
 * move it. `style` must give it a height.
 *
 * @param {object} props `lights` and `view` are MapCanvas's.
 * @param {import('@services/api/types').Light[]} props.route The lights to visit, in order. Its first value
 *   sets the zoom and bearing.
 */
export function FocusMap({ airportId, lights, route, light: { code, lon, lat }, label, view, style }) {
  const { Marker } = useAdapters().map;
  const plan = usePlan(airportId);
  const mapRef = useRef(null);
  const [routeCamera] = useState(() => getRouteCamera(route));

  useEffect(() => {
    mapRef.current.moveCamera({ ...routeCamera, center: [lon, lat] });
  }, [routeCamera, lon, lat]);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <MapCanvas
        ref={mapRef}
        initialCamera={{ ...routeCamera, center: [lon, lat] }}
        lights={lights}
        plan={plan}
        view={view}
        filter={NO_FILTER}
        selectedCode={code}
      >
        <OwnPositionSource />
        <Marker key={code} position={[lon, lat]} anchor="bottom" offset={LABEL_OFFSET}>
          <View style={styles.marker}>
            <View style={styles.bubble}>
              <Text weight="bold" color={mapColors.ground} allowFontScaling={false}>
                {label}
              </Text>
            </View>
            <View style={styles.pointer} />
          </View>
        </Marker>
      </MapCanvas>
    </View>
  );
}
