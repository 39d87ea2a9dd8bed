import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { TimelineEntry } from '@components/molecules/TimelineEntry';
import { useFormat } from '@hooks/useFormat';
import { describeRecord, getSyncStatePill } from '@i18n/describeRecord';
import { joinParts } from '@i18n/joinParts';

/** One record in a light's history: what was done, by whom and when. */
export function HistoryEntry({ entry, isLast }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { icon, tone, title, detail, note, outcome } = describeRecord({ t, format }, entry);
  const pill = getSyncStatePill(t, entry.syncState) ?? { tone, label: outcome };
  return (
    <TimelineEntry icon={icon} tone={tone} title={title} pill={pill} isLast={isLast}>
      <Text>{detail}</Text>
      {note ? <Text>{note}</Text> : null}
      <Text variant="label" color="textSecondary">
        {joinParts(format.formatDayAndTime(entry.occurredAt), entry.userName)}
      </Text>
      {entry.record.isFutureDated && (
        <Text variant="label" color="warning">
          {t('futureDated')}
        </Text>
      )}
      {entry.error && <Notice tone="danger" message={entry.error.message} />}
    </TimelineEntry>
  );
}
