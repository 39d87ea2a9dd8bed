import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { useAdapters } from '@context/AdaptersContext';
import { listLabels, selectVisibleLabels } from '@domain/map/labels';
import { mapColors } from '@themes/map';
import { spacing } from '@themes/tokens';

// A designator's position is on a centre line, so its label sits diagonally aside to leave the lights visible.
const RUNWAY_PLACEMENT = { anchor: 'bottom-right', offset: [-8, -4] };
const TAXIWAY_PLACEMENT = { anchor: 'bottom-left', offset: [3, -3] };

const styles = StyleSheet.create({
  runway: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: spacing.xxs,
    backgroundColor: mapColors.runway,
  },
  taxiway: {
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: mapColors.outline,
    borderRadius: spacing.xxs,
    backgroundColor: mapColors.ground,
  },
});

/** Shows the runway and taxiway designators that fit on screen at `camera`. */
export const PlanLabels = memo(function PlanLabels({ plan, camera, size }) {
  const { Marker } = useAdapters().map;
  const labels = useMemo(() => listLabels(plan), [plan]);
  return selectVisibleLabels(labels, camera, size).map(({ id, text, isRunway, position }) => (
    <Marker key={id} position={position} {...(isRunway ? RUNWAY_PLACEMENT : TAXIWAY_PLACEMENT)}>
      <View style={isRunway ? styles.runway : styles.taxiway}>
        <Text variant="caption" weight="bold" color={mapColors.text} allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </Marker>
  ));
});
