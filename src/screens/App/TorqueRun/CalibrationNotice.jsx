import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { useRuntime } from '@context/RuntimeContext';
import { isCalibrationExpired } from '@domain/torqueRun/wrench';
import { useFormat } from '@hooks/useFormat';

/** Renders nothing unless `dueDate` has passed. */
export function CalibrationNotice({ dueDate, message }) {
  const { t } = useTranslation('torqueRun');
  const { formatDate } = useFormat();
  const { clock } = useRuntime();
  if (!isCalibrationExpired(dueDate, clock.getTime())) return null;
  return <Notice title={t('wrench.expired', { date: formatDate(dueDate) })} message={message} />;
}
