import { useTranslation } from 'react-i18next';

import { CardLine, ListCard } from '@components/molecules/ListCard';
import { useFormat } from '@hooks/useFormat';
import { useVisibleAirports } from '@hooks/useVisibleAirports';
import { describeRecord, getSyncStatePill } from '@i18n/describeRecord';
import { joinParts } from '@i18n/joinParts';

/** A queued record's light, values and time. `pill` defaults to its sync state; `trailing` ends the time line. */
export function RecordCard({ record, pill, showsNote = false, trailing, children, ...cardProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const airport = useVisibleAirports().find(({ id }) => id === record.airportId);
  const { kind, body, lightCode, syncState } = record;
  const { icon, title, detail, note } = describeRecord({ t, format }, { kind, record: body });
  const photoCount = body.photoKeys?.length;

  return (
    <ListCard title={lightCode ?? title} pill={pill ?? getSyncStatePill(t, syncState)} {...cardProps}>
      <CardLine icon={icon}>
        {joinParts(lightCode && title, detail, photoCount && t('history:photos', { count: photoCount }))}
      </CardLine>
      {showsNote && note ? (
        <CardLine selectable icon="text">
          {note}
        </CardLine>
      ) : null}
      <CardLine icon="clock-outline" trailing={trailing}>
        {joinParts(format.formatDayAndTime(body.createdAt), airport?.icao)}
      </CardLine>
      {children}
    </ListCard>
  );
}
