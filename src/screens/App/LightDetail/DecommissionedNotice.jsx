import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { useFormat } from '@hooks/useFormat';

/** Stands in for the buttons that record work on a light. */
export function DecommissionedNotice({ light, style }) {
  const { t } = useTranslation('lightDetail', { keyPrefix: 'decommissioned' });
  const date = useFormat().formatDate(light.decommissionedAt);
  return (
    <Notice
      tone="neutral"
      icon="archive-outline"
      title={t('title', { date })}
      message={t('message')}
      style={style}
    />
  );
}
