import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, radius, spacing }) {
  return {
    scrim: { flex: 1, justifyContent: 'center', padding: spacing.md, backgroundColor: colors.scrim },
    surface: {
      flexShrink: 1,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: radius.sheet,
      backgroundColor: colors.card,
    },
    scrollView: { flexGrow: 0 },
    content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
    actions: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.sm },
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
  // A SafeAreaView would find no provider: natively, a modal is outside the app's view hierarchy.
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={styles.scrim}>
        <View style={[styles.surface, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
            <Text role="heading" variant="title" weight="bold">
              {title}
            </Text>
            {message ? <Text>{message}</Text> : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}
