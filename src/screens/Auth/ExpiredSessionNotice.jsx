import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Notice } from '@components/molecules/Notice';
import { formatServerUrl } from '@i18n/formatServerUrl';

/** Offers a new sign-in to an additional server. The primary server's expiry replaces the whole app instead. */
export function ExpiredSessionNotice({ serverUrl }) {
  const { t } = useTranslation('signIn', { keyPrefix: 'server' });
  const navigation = useNavigation();
  return (
    <>
      <Notice message={t('expired', { server: formatServerUrl(serverUrl) })} />
      <Button
        variant="outline"
        size="compact"
        icon="login"
        label={t('signInAgain')}
        onPress={() => navigation.navigate('ServerSignIn', { serverUrl })}
      />
    </>
  );
}
