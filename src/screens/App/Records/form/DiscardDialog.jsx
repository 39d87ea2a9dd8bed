import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@components/organisms/ConfirmDialog';

export function DiscardDialog({ onConfirm, onClose }) {
  const { t } = useTranslation('records', { keyPrefix: 'discard' });
  return (
    <ConfirmDialog
      title={t('title')}
      message={t('message')}
      cancelLabel={t('keepEditing')}
      confirmLabel={t('confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
