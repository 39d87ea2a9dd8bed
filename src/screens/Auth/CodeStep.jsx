import { useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { TextField } from '@components/molecules/TextField';
import { useRuntime } from '@context/RuntimeContext';
import { codeFormSchema, extractCodeDigits, SIGN_IN_CODE_LENGTH } from '@domain/signIn';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useFeedback } from '@hooks/useFeedback';
import { fontWeights, sizes, spacing, typography } from '@themes/tokens';

import { SignInSheet } from './SignInSheet';

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.mainButton,
    fontSize: typography.headline.fontSize,
    fontWeight: fontWeights.bold,
    letterSpacing: spacing.xs,
  },
});

function useAndroidBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

function ResendButton({ email, serverUrl, onResent }) {
  const { t } = useTranslation('signIn');
  const { auth } = useRuntime();
  const { showError, showSuccess } = useFeedback();
  const getErrorMessage = useErrorMessage();

  const resendCode = useCommand(async () => {
    try {
      await auth.requestCode({ email, serverUrl });
      showSuccess(t('code.resent'));
      onResent();
    } catch (error) {
      showError(getErrorMessage(error));
    }
  });

  return (
    <Button
      variant="text"
      size="compact"
      label={t('code.resend')}
      isBusy={resendCode.isRunning}
      onPress={resendCode.run}
    />
  );
}

export function CodeStep({ email, serverUrl, onChangeEmail }) {
  const { t } = useTranslation('signIn');
  const { auth } = useRuntime();
  useAndroidBackButton(onChangeEmail);

  const verifyCode = useCommand((code) => auth.verifyCode({ email, code, serverUrl }));
  const form = useFormik({
    initialValues: { code: '' },
    validationSchema: codeFormSchema,
    validateOnChange: false,
    onSubmit: ({ code }) => verifyCode.run(code),
  });

  function handleChangeText(text) {
    const code = extractCodeDigits(text);
    // A seventh digit leaves the code unchanged, and must not use up another attempt.
    if (code === form.values.code) return;
    verifyCode.clearError();
    form.resetForm({ values: { code } });
    if (code.length === SIGN_IN_CODE_LENGTH) verifyCode.run(code);
  }

  return (
    <SignInSheet
      title={t('code.title')}
      instructions={t('code.instructions', { email })}
      submitLabel={t('code.submit')}
      command={verifyCode}
      onSubmit={form.handleSubmit}
    >
      <Text weight="bold">{t('code.label')}</Text>
      <TextField
        autoFocus
        label={t('code.label')}
        icon="lock-outline"
        value={form.values.code}
        error={form.errors.code && t(form.errors.code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleChangeText}
        onSubmitEditing={form.handleSubmit}
        inputStyle={styles.input}
      />
      <Row isSpread>
        <Button variant="text" size="compact" label={t('code.changeEmail')} onPress={onChangeEmail} />
        <ResendButton serverUrl={serverUrl} email={email} onResent={() => handleChangeText('')} />
      </Row>
    </SignInSheet>
  );
}
