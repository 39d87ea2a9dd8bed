import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from './useSyncStatus';

const INDICATOR_ICONS = {
  failed: 'cloud-alert-outline',
  offline: 'cloud-off-outline',
  error: 'cloud-alert-outline',
  pending: 'cloud-upload-outline',
  synced: 'cloud-check-outline',
};

function getIndicatorState({ failedCount, isOffline, lastError, pendingCount }) {
  if (failedCount > 0) return 'failed';
  if (isOffline) return 'offline';
  if (lastError) return 'error';
  return pendingCount > 0 ? 'pending' : 'synced';
}

/** Returns the toolbar action whose cloud icon shows the state of the upload queue. It opens Sync Status. */
export function useSyncAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = getIndicatorState(useSyncStatus());
  return {
    icon: INDICATOR_ICONS[state],
    label: t(`syncIndicator.${state}`),
    onPress: () => navigation.navigate('StackedSyncStatus'),
  };
}
