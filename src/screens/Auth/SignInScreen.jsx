import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { useBottomInset } from '@hooks/useBottomInset';
import { useSession } from '@hooks/useSession';
import { useStyles } from '@hooks/useStyles';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInHeader } from './SignInHeader';

function createStyles({ colors }) {
  return { page: { flex: 1, backgroundColor: colors.page } };
}

export function SignInScreen() {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const { status, user } = useSession();
  const [email, setEmail] = useState(user?.email ?? '');
  const [step, setStep] = useState('email');

  function handleCodeSent(recipientEmail) {
    setEmail(recipientEmail);
    setStep('code');
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.page}>
      <SignInHeader />
      {step === 'email' ? (
        <EmailStep initialEmail={email} isSessionExpired={status === 'expired'} onCodeSent={handleCodeSent} />
      ) : (
        <CodeStep email={email} onChangeEmail={() => setStep('email')} />
      )}
    </KeyboardAvoidingView>
  );
}
