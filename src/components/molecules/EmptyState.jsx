import { View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, radius, spacing }) {
  return {
    panel: {
      gap: spacing.sm,
      padding: spacing.lg,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      borderRadius: radius.card,
      backgroundColor: colors.page,
    },
    iconCircle: {
      alignSelf: 'center',
      padding: spacing.md,
      borderRadius: radius.full,
      backgroundColor: colors.divider,
    },
  };
}

/** A dashed panel that says why there is nothing to show. `action` holds the props of its Button. */
export function EmptyState({ icon, title, message, action, style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.panel, style]}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={40} color="primary" />
      </View>
      <Text role="heading" variant="title" weight="bold" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="outline" size="compact" {...action} />}
    </View>
  );
}
