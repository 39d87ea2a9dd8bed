import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';
import { LoadingState } from '@components/molecules/LoadingState';
import { useAdapters } from '@context/AdaptersContext';

/** Asks for the camera, and renders `children` once it is granted. Until then it shows `purpose`. */
export function CameraPermissionGate({ purpose, children }) {
  const { t } = useTranslation('camera');
  const { camera, openSystemSettings } = useAdapters();
  const { status, requestPermission } = camera.useCameraPermission();

  useEffect(() => {
    if (status === 'undetermined') requestPermission();
  }, [status, requestPermission]);

  if (status === 'granted') return children;
  if (status === 'loading') return <LoadingState />;
  if (status === 'undetermined') {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('requestTitle')}
        message={purpose}
        action={{ icon: 'camera-outline', label: t('request'), onPress: () => requestPermission() }}
      />
    );
  }
  return (
    <EmptyState
      icon="camera-off-outline"
      title={t('deniedTitle')}
      message={t('deniedMessage', { purpose })}
      action={{ icon: 'cog-outline', label: t('openSettings'), onPress: () => openSystemSettings() }}
    />
  );
}
