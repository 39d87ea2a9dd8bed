import { useTranslation } from 'react-i18next';

import { CardLine, ListCard } from '@components/molecules/ListCard';
import { useFormat } from '@hooks/useFormat';
import { useOpenRound } from '@hooks/useOpenRound';
import { getSyncStatePill } from '@i18n/describeRecord';
import { describeRound } from '@i18n/describeRound';
import { joinParts } from '@i18n/joinParts';

/** A finished round. Without a `title`, its time is the title. */
export function RoundCard({ round, title }) {
  const { t } = useTranslation('history');
  const openRound = useOpenRound();
  const time = useFormat().formatDayAndTime(round.occurredAt);
  const { tone, detail, outcome } = describeRound({ t }, round);
  return (
    <ListCard
      title={title ?? time}
      pill={getSyncStatePill(t, round.syncState) ?? { tone, label: outcome }}
      onPress={() => openRound(round)}
    >
      <CardLine>{detail}</CardLine>
      {round.note ? (
        <CardLine color="text" numberOfLines={4}>
          {t('quotedNote', { note: round.note })}
        </CardLine>
      ) : null}
      <CardLine variant="label">{joinParts(title && time, round.userName)}</CardLine>
    </ListCard>
  );
}
