import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { FormCard } from '@components/molecules/FormCard';
import { InspectionRoundButton } from '@screens/App/InspectionRound/InspectionRoundButton';
import { RoundCard } from '@screens/App/InspectionRound/RoundCard';

import { BacklogTile } from './BacklogTile';
import { CoverageTiles } from './CoverageTiles';
import { HandoverDialog } from './HandoverDialog';
import { useShiftSummary } from './useShiftSummary';

/** The Overview's cards for coverage, faults and the last round, and the handover that sums them up. */
export function OverviewSummary({ airport, lights, assessment }) {
  const { t } = useTranslation('shiftSummary');
  const summary = useShiftSummary(airport, lights);
  const [isHandoverOpen, setIsHandoverOpen] = useState(false);
  const roundTitle = t('round:setup.lastRound');

  return (
    <>
      <CoverageTiles airport={airport} summary={summary} />
      <BacklogTile summary={summary} />
      {summary.lastRound ? (
        <RoundCard round={summary.lastRound} title={roundTitle} />
      ) : (
        <FormCard title={roundTitle}>
          <Text color="textSecondary">{t('noRound')}</Text>
          <InspectionRoundButton airportId={airport.id} />
        </FormCard>
      )}
      <Button
        variant="outline"
        icon="share-variant-outline"
        label={t('handover.title')}
        onPress={() => setIsHandoverOpen(true)}
      />
      {isHandoverOpen && (
        <HandoverDialog
          airport={airport}
          assessment={assessment}
          summary={summary}
          onClose={() => setIsHandoverOpen(false)}
        />
      )}
    </>
  );
}
