import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { useBottomInset } from '@hooks/useBottomInset';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, radius, spacing }) {
  return {
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.page,
    },
    content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.xl },
    instructions: { marginBottom: spacing.xs },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  };
}

/**
 * The frame of a sign-in step. The reason for a failure stays above the keyboard, with the retry button.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('@hooks/useCommand').useCommand>} props.command The step's request.
 */
export function SignInSheet({ title, instructions, submitLabel, command, onSubmit, children }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.sheet, { paddingBottom: bottomInset }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text role="heading" variant="headline" weight="bold">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.instructions}>
          {instructions}
        </Text>
        {children}
      </ScrollView>
      <View style={styles.footer}>
        {command.error && <Notice tone="danger" message={getErrorMessage(command.error)} />}
        <Button
          label={command.error ? t('retry') : submitLabel}
          icon={command.error ? 'refresh' : undefined}
          isBusy={command.isRunning}
          onPress={onSubmit}
        />
      </View>
    </View>
  );
}
