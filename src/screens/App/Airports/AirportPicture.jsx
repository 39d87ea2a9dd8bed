import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Icon } from '@components/atoms/Icon';
import { createLightDotsPath } from '@domain/airportPicture';
import { mapColors } from '@themes/map';

const VIEWPORT = { width: 356, height: 160, margin: 16 };

const styles = StyleSheet.create({
  ground: {
    height: VIEWPORT.height,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: mapColors.ground,
  },
});

function LightDots({ points }) {
  const path = createLightDotsPath(points, VIEWPORT);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${VIEWPORT.width} ${VIEWPORT.height}`}>
      {/* Wide dots merge into the pavement under the lights. */}
      <Path d={path} stroke={mapColors.taxiway} strokeWidth={7} strokeLinecap="round" />
      <Path d={path} stroke={mapColors.dots.faults.none} strokeWidth={1.3} strokeLinecap="round" />
    </Svg>
  );
}

/** The airfield drawn from a sample of its lights, or a placeholder until there are any. */
export const AirportPicture = memo(function AirportPicture({ points }) {
  return (
    <View aria-hidden style={styles.ground}>
      {points.length > 0 ? (
        <LightDots points={points} />
      ) : (
        <Icon name="airport" size={64} color={mapColors.runway} />
      )}
    </View>
  );
});
