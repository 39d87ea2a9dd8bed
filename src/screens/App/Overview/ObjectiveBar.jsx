import { View } from 'react-native';

import { useStyles } from '@hooks/useStyles';
import { tones } from '@themes/colors';

/** The left end of a bar, just below the lowest objective. From 0, one failed light would be invisible. */
export const BAR_MIN_PERCENT = 70;

function createStyles({ colors, radius }) {
  return {
    container: { height: 16, justifyContent: 'center' },
    track: { height: 8, borderRadius: radius.full, backgroundColor: colors.divider },
    fill: { height: 8, minWidth: 8, borderRadius: radius.full },
    tick: {
      position: 'absolute',
      width: 5,
      height: 16,
      marginLeft: -2.5,
      borderWidth: 1,
      borderColor: colors.card,
      backgroundColor: colors.text,
    },
  };
}

function getOffset(percent) {
  return `${(100 * Math.max(percent - BAR_MIN_PERCENT, 0)) / (100 - BAR_MIN_PERCENT)}%`;
}

/** Shows `percent`, with a tick at the objective `minPercent`. */
export function ObjectiveBar({ percent, minPercent, tone }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: getOffset(percent), backgroundColor: tones[tone].solid }]} />
      </View>
      <View style={[styles.tick, { left: getOffset(minPercent) }]} />
    </View>
  );
}
