import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { useBottomInset } from '@hooks/useBottomInset';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useKeyboardDidShow } from '@hooks/useKeyboardDidShow';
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
    fields: { gap: spacing.xs, paddingTop: spacing.xs },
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
  const scrollRef = useRef(null);
  const fieldsOffsetRef = useRef(0);
  useKeyboardDidShow(() => scrollRef.current.scrollTo({ y: fieldsOffsetRef.current }));

  function recordFieldsOffset(event) {
    fieldsOffsetRef.current = event.nativeEvent.layout.y;
  }

  return (
    <View style={[styles.sheet, { paddingBottom: bottomInset }]}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Text role="heading" variant="headline" weight="bold">
          {title}
        </Text>
        <Text color="textSecondary">{instructions}</Text>
        <View onLayout={recordFieldsOffset} style={styles.fields}>
          {children}
        </View>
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
