import { useEffect, useState } from 'react';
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

/** Signs in to the primary server, or to the additional one at `route.params.serverUrl`. */
export function SignInScreen({ navigation, route }) {
  const serverUrl = route.params?.serverUrl;
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  const { status, user } = useSession(serverUrl);
  const [email, setEmail] = useState(user?.email ?? '');
  const [step, setStep] = useState('email');

  useEffect(() => {
    if (serverUrl && status === 'signedIn') navigation.goBack();
  }, [serverUrl, status, navigation]);

  function handleCodeSent(recipientEmail) {
    setEmail(recipientEmail);
    setStep('code');
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.page}>
      <SignInHeader onClose={serverUrl && navigation.goBack} />
      {step === 'email' ? (
        <EmailStep
          serverUrl={serverUrl}
          initialEmail={email}
          isSessionExpired={status === 'expired'}
          onCodeSent={handleCodeSent}
        />
      ) : (
        <CodeStep serverUrl={serverUrl} email={email} onChangeEmail={() => setStep('email')} />
      )}
    </KeyboardAvoidingView>
  );
}
