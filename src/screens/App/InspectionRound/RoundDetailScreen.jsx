import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';
import { DetailSection } from '@components/molecules/DetailSection';
import { FormCard } from '@components/molecules/FormCard';
import { Notice } from '@components/molecules/Notice';
import { createChecklist } from '@domain/inspectionRound/checklist';
import { useFaults } from '@hooks/useFaults';
import { useFormat } from '@hooks/useFormat';
import { useLights } from '@hooks/useLights';
import { useRuntimeStore } from '@hooks/useRuntimeStore';
import { describeCheckedCoverage } from '@i18n/describeRound';
import { Screen } from '@screens/Screen';

import { Checklist } from './Checklist';
import { FoundFaults } from './FoundFaults';
import { RoundFigures } from './RoundFigures';

/** Opened through `useOpenRound`. */
export function RoundDetailScreen({ route }) {
  const { airportId, userName, startedAt, occurredAt, coverage, faultIds, note, isFutureDated } =
    useRuntimeStore('openedRounds', (state) => state.roundsById[route.params.roundId]);
  const { t } = useTranslation('round');
  const { formatDateTime } = useFormat();
  const { lights } = useLights(airportId);
  const faults = useFaults(airportId, ({ id }) => faultIds.includes(id));
  const unavailableCount = faultIds.length - faults.length;
  const rows = createChecklist(coverage);

  return (
    <Screen title={t('title')} subtitle={describeCheckedCoverage(t, rows)}>
      <RoundFigures rows={rows} faultCount={faultIds.length} />
      {note ? (
        <FormCard title={t('finish.note')}>
          <Text selectable>{note}</Text>
        </FormCard>
      ) : null}
      <DetailSection
        icon="car-search-outline"
        title={t('detail.title')}
        rows={[
          { icon: 'account-hard-hat-outline', label: t('detail.inspector'), value: userName },
          { icon: 'clock-outline', label: t('detail.started'), value: formatDateTime(startedAt) },
          { icon: 'flag-checkered', label: t('detail.finished'), value: formatDateTime(occurredAt) },
        ]}
      />
      {isFutureDated && <Notice message={t('history:futureDated')} />}
      <Checklist finishedAt={occurredAt} rows={rows} faults={faults} lights={lights} />
      <FoundFaults faults={faults} startedAt={startedAt} finishedAt={occurredAt} />
      {unavailableCount > 0 && (
        <Notice tone="neutral" message={t('unavailableFaults', { count: unavailableCount })} />
      )}
    </Screen>
  );
}
