import { useTranslation } from 'react-i18next';

import { Dialog } from '@components/organisms/Dialog';
import { useAdapters } from '@context/AdaptersContext';

export function LocationDeniedDialog({ onDismiss }) {
  const { t } = useTranslation('map', { keyPrefix: 'locationDenied' });
  const { openSystemSettings } = useAdapters();

  function openSettings() {
    onDismiss();
    openSystemSettings();
  }

  return (
    <Dialog
      title={t('title')}
      message={t('message')}
      actions={[
        { label: t('openSettings'), icon: 'cog-outline', onPress: openSettings },
        { label: t('dismiss'), variant: 'outline', onPress: onDismiss },
      ]}
      onDismiss={onDismiss}
    />
  );
}
