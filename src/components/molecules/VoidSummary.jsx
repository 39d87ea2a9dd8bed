import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';

/** Who voided a record, and why. `summary` is the record's `void` field; nothing renders without one. */
export function VoidSummary({ summary }) {
  const { t } = useTranslation('history');
  if (!summary) return null;
  return (
    <Text variant="label" color="danger">
      {t('void.summary', { userName: summary.userName, reason: summary.reason })}
    </Text>
  );
}
