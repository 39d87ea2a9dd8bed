import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { useAdapters } from '@context/AdaptersContext';
import { getRunwayLabelSide, listLabels, selectVisibleLabels } from '@domain/map/labels';
import { mapColors } from '@themes/map';
import { spacing } from '@themes/tokens';

// A designator's position is on a centre line, so its label sits diagonally aside to leave the lights visible.
const RUNWAY_PLACEMENTS = {
  left: { anchor: 'bottom-right', offset: [-8, -4] },
  right: { anchor: 'bottom-left', offset: [8, -4] },
};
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
  const getPlacement = (label) =>
    label.isRunway ? RUNWAY_PLACEMENTS[getRunwayLabelSide(label, labels, camera)] : TAXIWAY_PLACEMENT;
  return selectVisibleLabels(labels, camera, size).map((label) => (
    <Marker key={label.id} position={label.position} {...getPlacement(label)}>
      <View style={label.isRunway ? styles.runway : styles.taxiway}>
        <Text variant="caption" weight="bold" color={mapColors.text} allowFontScaling={false}>
          {label.text}
        </Text>
      </View>
    </Marker>
  ));
});
