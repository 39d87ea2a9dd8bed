import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { TextField } from '@components/molecules/TextField';
import { useRuntime } from '@context/RuntimeContext';
import { emailFormSchema } from '@domain/signIn';
import { useCommand } from '@hooks/useCommand';
import { formatServerUrl } from '@i18n/formatServerUrl';
import { sizes, spacing } from '@themes/tokens';

import { SignInSheet } from './SignInSheet';

const styles = StyleSheet.create({
  input: { minHeight: sizes.mainButton },
  audience: { justifyContent: 'center', marginTop: spacing.xl },
  audienceText: { flexShrink: 1 },
});

export function EmailStep({ serverUrl, initialEmail, isSessionExpired, onCodeSent }) {
  const { t } = useTranslation('signIn');
  const { auth } = useRuntime();

  const requestCode = useCommand(async (email) => {
    await auth.requestCode({ email, serverUrl });
    onCodeSent(email);
  });
  const form = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: emailFormSchema,
    onSubmit: ({ email }) => requestCode.run(email.trim()),
  });
  const errorKey = form.submitCount > 0 ? form.errors.email : undefined;

  function getInstructions() {
    if (serverUrl) return t('server.instructions', { server: formatServerUrl(serverUrl) });
    return t(isSessionExpired ? 'email.sessionExpired' : 'email.instructions');
  }

  function handleChangeText(text) {
    requestCode.clearError();
    form.setFieldValue('email', text);
  }

  return (
    <SignInSheet
      title={t('email.title')}
      instructions={getInstructions()}
      submitLabel={t('email.submit')}
      command={requestCode}
      onSubmit={form.handleSubmit}
    >
      <Text weight="bold">{t('email.label')}</Text>
      <TextField
        label={t('email.label')}
        icon="email-outline"
        value={form.values.email}
        error={errorKey && t(errorKey)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={handleChangeText}
        onSubmitEditing={form.handleSubmit}
        inputStyle={styles.input}
      />
      <Row style={styles.audience}>
        <Icon name="shield-check-outline" size={20} color="textSecondary" />
        <Text variant="label" color="textSecondary" style={styles.audienceText}>
          {t('email.audience')}
        </Text>
      </Row>
    </SignInSheet>
  );
}
