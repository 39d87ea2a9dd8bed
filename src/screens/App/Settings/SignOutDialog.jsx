import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { ConfirmDialog } from '@components/organisms/ConfirmDialog';
import { useRuntime } from '@context/RuntimeContext';
import { useQueue } from '@hooks/useQueue';

export function SignOutDialog({ onClose }) {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { auth } = useRuntime();
  const unsentCount = useQueue().records.length;
  return (
    <ConfirmDialog
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('stay')}
      onConfirm={auth.signOut}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice title={t('unsentTitle', { count: unsentCount })} message={t('unsentMessage')} />
      )}
    </ConfirmDialog>
  );
}
