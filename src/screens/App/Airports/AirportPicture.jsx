import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Icon } from '@components/atoms/Icon';
import { createAirportPicture } from '@domain/airportPicture';
import { usePlan } from '@hooks/usePlan';
import { mapColors } from '@themes/map';

const VIEWPORT = { width: 356, height: 172, margin: 14 };

const styles = StyleSheet.create({
  ground: {
    height: VIEWPORT.height,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: mapColors.ground,
  },
});

function Airfield({ airportId, points }) {
  const plan = usePlan(airportId);
  const { pavements, lightsPath } = createAirportPicture({ points, plan }, VIEWPORT);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${VIEWPORT.width} ${VIEWPORT.height}`}>
      {pavements.map(({ layer, path }) => (
        <Path key={layer} d={path} fill={mapColors[layer]} stroke={mapColors[layer]} />
      ))}
      <Path d={lightsPath} stroke={mapColors.dots.faults.none} strokeWidth={1.2} strokeLinecap="round" />
    </Svg>
  );
}

/** The airport's plan under a sample of its lights, or an icon until the first lights arrive. */
export const AirportPicture = memo(function AirportPicture({ airportId, points }) {
  return (
    <View aria-hidden style={styles.ground}>
      {points.length > 0 ? (
        <Airfield airportId={airportId} points={points} />
      ) : (
        <Icon name="airport" size={64} color={mapColors.runway} />
      )}
    </View>
  );
});
