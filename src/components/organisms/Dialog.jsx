import { Modal, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, radius, spacing }) {
  return {
    scrim: { flex: 1, justifyContent: 'center', padding: spacing.md, backgroundColor: colors.scrim },
    surface: {
      flexGrow: 0,
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    content: { gap: spacing.sm, padding: spacing.lg },
    actions: { gap: spacing.xs, marginTop: spacing.xs },
  };
}

/**
 * A modal question, open while mounted. The Android back button calls `onDismiss`.
 *
 * @param {object} props
 * @param {object[]} props.actions The props of each Button, top to bottom.
 */
export function Dialog({ title, message, actions, onDismiss, children }) {
  const styles = useStyles(createStyles);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <SafeAreaView style={styles.scrim}>
        <ScrollView style={styles.surface} contentContainerStyle={styles.content}>
          <Text role="heading" variant="title" weight="bold">
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
          {children}
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </SafeAreaView>
    </Modal>
  );
}
