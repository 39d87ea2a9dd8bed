import { View } from 'react-native';

import { useStyles } from '@hooks/useStyles';
import { tones } from '@themes/colors';

import { Touchable } from './Touchable';

const STRIPE_WIDTH = 5;

function createStyles({ colors, radius, spacing }) {
  return {
    card: {
      gap: spacing.xs,
      padding: spacing.sm,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radius.card,
      overflow: 'hidden',
      backgroundColor: colors.card,
    },
    striped: { paddingLeft: spacing.sm + STRIPE_WIDTH },
    stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE_WIDTH },
  };
}

/** A rounded surface, with a stripe on the left for `stripeTone`. With `onPress` it is a button. */
export function Card({ stripeTone, style, children, ...containerProps }) {
  const styles = useStyles(createStyles);
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, stripeTone && styles.striped, style]} {...containerProps}>
      {stripeTone && <View style={[styles.stripe, { backgroundColor: tones[stripeTone].solid }]} />}
      {children}
    </Container>
  );
}
