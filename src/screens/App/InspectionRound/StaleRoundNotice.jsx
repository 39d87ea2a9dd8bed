import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { useRuntime } from '@context/RuntimeContext';
import { isAfterShift } from '@domain/inspectionRound/checklist';
import { useFormat } from '@hooks/useFormat';

export function StaleRoundNotice({ startedAt }) {
  const { t } = useTranslation('round');
  const { clock } = useRuntime();
  const { formatElapsed } = useFormat();
  if (!isAfterShift(clock.getTime(), startedAt)) return null;
  return <Notice message={t('stale', { elapsed: formatElapsed(startedAt) })} />;
}
