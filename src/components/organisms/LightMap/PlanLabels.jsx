import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { useAdapters } from '@context/AdaptersContext';
import { listLabels, selectVisibleLabels } from '@domain/map/labels';
import { mapColors } from '@themes/map';
import { spacing } from '@themes/tokens';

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
    <Marker key={id} position={position}>
      <View style={isRunway ? styles.runway : styles.taxiway}>
        <Text variant="caption" weight="bold" color={mapColors.text} allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </Marker>
  ));
});
