import { View } from 'react-native';

import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, radius }) {
  return {
    track: { height: 8, borderRadius: radius.full, overflow: 'hidden', backgroundColor: colors.divider },
    fill: { height: '100%', borderRadius: radius.full, backgroundColor: colors.primary },
  };
}

/** Shows `value` out of `max`. `label` is read by screen readers only. */
export function ProgressBar({ value, max, label, style }) {
  const styles = useStyles(createStyles);
  const percentage = max > 0 ? Math.min(100, (100 * value) / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      // The native side takes an integer, and throws on a fraction.
      aria-valuenow={Math.floor(value)}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}
