import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { Dialog } from '@components/organisms/Dialog';
import { useSession } from '@hooks/useSession';
import { formatServerUrl } from '@i18n/formatServerUrl';

/**
 * Shows the server of a code that needs its own sign-in, before anything is sent to it, and calls
 * `onSignedIn` when the user comes back signed in.
 */
export function ServerPrompt({ failure, onSignedIn }) {
  const { t } = useTranslation('scanQr');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const serverUrl = failure.signInServerUrl;
  const isSignedIn = useSession(serverUrl).status === 'signedIn';
  const [answeredFailure, setAnsweredFailure] = useState(null);

  const handleSignedIn = useEffectEvent(onSignedIn);
  useEffect(() => {
    if (isFocused && isSignedIn) handleSignedIn();
  }, [isFocused, isSignedIn]);

  if (answeredFailure === failure) return null;
  const closeDialog = () => setAnsweredFailure(failure);

  function openSignIn() {
    closeDialog();
    navigation.navigate('ServerSignIn', { serverUrl });
  }

  const actions = [
    { label: t('server.confirm'), onPress: openSignIn },
    { label: t('common:cancel'), variant: 'outline', onPress: closeDialog },
  ];
  return (
    <Dialog title={t('server.title')} message={t('server.message')} actions={actions} onDismiss={closeDialog}>
      <Notice tone="neutral" icon="server-outline" title={formatServerUrl(serverUrl)} />
    </Dialog>
  );
}
