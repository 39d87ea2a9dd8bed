import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';
import { useFormat } from '@hooks/useFormat';
import { joinParts } from '@i18n/joinParts';

/**
 * @param {object} props
 * @param {import('@domain/historyFilters').DayRange | null} props.days
 * @param {number | null} props.totalCount Null until the server has answered.
 */
export function HistorySummary({ days, totalCount }) {
  const { t } = useTranslation('airportHistory');
  const { formatDate } = useFormat();

  function describeDays() {
    if (days === null) return t('period.all');
    const [firstDay, lastDay] = [formatDate(days.firstDay), formatDate(days.lastDay)];
    return firstDay === lastDay ? firstDay : t('period.range', { firstDay, lastDay });
  }

  return (
    <Text aria-live="polite" variant="label" color="textSecondary" align="center">
      {joinParts(totalCount === null ? null : t('recordCount', { count: totalCount }), describeDays())}
    </Text>
  );
}
