import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { DetailSection } from '@components/molecules/DetailSection';
import { FormCard } from '@components/molecules/FormCard';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { useConfig } from '@context/ConfigContext';
import { useRuntime } from '@context/RuntimeContext';
import { TORQUE_UNITS } from '@domain/units';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { usePreferences } from '@hooks/usePreferences';
import { useSession } from '@hooks/useSession';
import { formatServerUrl } from '@i18n/formatServerUrl';
import { Screen } from '@screens/Screen';

import { SignOutDialog } from './SignOutDialog';
import { UserCard } from './UserCard';

const THEME_PREFERENCES = ['system', 'light', 'dark'];

function PreferenceCard({ name, options }) {
  const { t } = useTranslation('settings');
  const { preferences } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const selectedValue = usePreferences()[name];
  const update = useCommand((value) => preferences.updatePreferences({ [name]: value }));
  return (
    <FormCard title={t(name)} hint={t(`${name}Hint`)} error={update.error && getErrorMessage(update.error)}>
      <SegmentedControl
        hasEqualWidths
        label={t(name)}
        options={options}
        value={selectedValue}
        onChange={update.run}
      />
    </FormCard>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { appVersion } = useConfig();
  const { user, serverUrl } = useSession();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  const signOutButton = (
    <Button
      variant="dangerOutline"
      icon="logout"
      label={t('signOut.button')}
      onPress={() => setIsConfirmingSignOut(true)}
    />
  );

  return (
    <Screen title={t('navigation:settings')} navigationIcon="menu" footer={signOutButton}>
      {user && <UserCard user={user} />}
      <PreferenceCard
        name="torqueUnit"
        options={TORQUE_UNITS.map((value) => ({ value, label: t(`common:torqueUnit.${value}`) }))}
      />
      <PreferenceCard
        name="theme"
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`themes.${value}`) }))}
      />
      <DetailSection
        icon="information-outline"
        title={t('about')}
        rows={[
          { icon: 'server-outline', label: t('server'), value: formatServerUrl(serverUrl) },
          { icon: 'cellphone', label: t('version'), value: appVersion },
        ]}
      />
      {isConfirmingSignOut && <SignOutDialog onClose={() => setIsConfirmingSignOut(false)} />}
    </Screen>
  );
}
