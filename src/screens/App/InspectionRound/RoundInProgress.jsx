import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { ConfirmDialog } from '@components/organisms/ConfirmDialog';
import { useAdapters } from '@context/AdaptersContext';
import { useRuntime } from '@context/RuntimeContext';
import { useFormat } from '@hooks/useFormat';
import { describeSurfaces } from '@i18n/describeRound';
import { joinParts } from '@i18n/joinParts';
import { Screen } from '@screens/Screen';

import { Checklist } from './Checklist';
import { FoundFaults } from './FoundFaults';
import { RoundFigures } from './RoundFigures';
import { StaleRoundNotice } from './StaleRoundNotice';
import { useRound } from './useRound';

const styles = StyleSheet.create({ secondaryButton: { flex: 1 } });

function RoundButtons({ airportId }) {
  const { t } = useTranslation('round');
  const { navigate } = useNavigation();
  const secondaryProps = { variant: 'outline', size: 'compact', style: styles.secondaryButton };
  return (
    <>
      <Button
        icon="lightbulb-off"
        label={t('lampOut')}
        onPress={() => navigate('RoundMap', { airportId, purpose: 'lampOut' })}
      />
      <Row>
        <Button
          {...secondaryProps}
          icon="alert-outline"
          label={t('otherFault')}
          onPress={() => navigate('RoundMap', { airportId, purpose: 'otherFault' })}
        />
        <Button
          {...secondaryProps}
          icon="flag-checkered"
          label={t('finish.title')}
          onPress={() => navigate('FinishRound', { airportId })}
        />
      </Row>
    </>
  );
}

/** The checklist of a round. Closing it keeps the round, which is stored after every change. */
export function RoundInProgress({ airportId, lights, progress }) {
  const { t } = useTranslation('round');
  const runtime = useRuntime();
  const { useKeepAwake } = useAdapters();
  const { formatTime } = useFormat();
  const { rows, faults, toggleRow } = useRound(airportId, progress);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useKeepAwake();
  const { startedAt } = progress;

  return (
    <Screen
      title={t('title')}
      subtitle={joinParts(t('started', { time: formatTime(startedAt) }), describeSurfaces(t, rows))}
      navigationIcon="close"
      actions={[
        { icon: 'trash-can-outline', label: t('discard.open'), onPress: () => setIsConfirmingDiscard(true) },
      ]}
      footer={<RoundButtons airportId={airportId} />}
    >
      <StaleRoundNotice startedAt={startedAt} />
      <RoundFigures rows={rows} faultCount={faults.length} />
      <Checklist
        rows={rows}
        faults={faults}
        lights={lights}
        isCovered={isConfirmingDiscard}
        onToggle={toggleRow}
      />
      <FoundFaults faults={faults} startedAt={startedAt} />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t('discard.title')}
          message={t('discard.message')}
          confirmLabel={t('discard.confirm')}
          cancelLabel={t('discard.keep')}
          onConfirm={() => runtime.progress.endProgress(progress.id)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
