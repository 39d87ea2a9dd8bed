import { StyleSheet, View } from 'react-native';

import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xxs },
});

/** Lays children out side by side. `isSpread` pushes them to the edges and wraps when they do not fit. */
export function Row({ isSpread = false, style, ...viewProps }) {
  return <View style={[styles.row, isSpread && styles.spread, style]} {...viewProps} />;
}
