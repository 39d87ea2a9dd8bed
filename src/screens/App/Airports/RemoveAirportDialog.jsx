import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { ConfirmDialog } from '@components/organisms/ConfirmDialog';
import { useRuntime } from '@context/RuntimeContext';
import { useQueue } from '@hooks/useQueue';
import { belongsToAirport } from '@stores/queueStore';

export function RemoveAirportDialog({ airport, onClose }) {
  const { t } = useTranslation('airports', { keyPrefix: 'remove' });
  const { airports } = useRuntime();
  const unsentCount = useQueue().records.filter((record) => belongsToAirport(record, airport)).length;
  return (
    <ConfirmDialog
      title={t('title', { name: airport.name })}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('keep')}
      onConfirm={() => airports.removeAirport(airport.id)}
      onClose={onClose}
    >
      {unsentCount > 0 && <Notice tone="neutral" message={t('unsent', { count: unsentCount })} />}
    </ConfirmDialog>
  );
}
