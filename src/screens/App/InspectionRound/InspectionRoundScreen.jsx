import { useTranslation } from 'react-i18next';

import { useProgress } from '@hooks/useProgress';
import { LoadedAirport } from '@screens/App/LoadedAirport';

import { RoundInProgress } from './RoundInProgress';
import { RoundSetup } from './RoundSetup';
import { ROUND_KIND } from './useRound';

function CurrentStage({ airport, lights }) {
  const progress = useProgress(ROUND_KIND, airport.id);
  if (!progress) return <RoundSetup airport={airport} lights={lights} />;
  return <RoundInProgress airportId={airport.id} lights={lights} progress={progress} />;
}

export function InspectionRoundScreen() {
  const { t } = useTranslation('round');
  return <LoadedAirport title={t('title')} Content={CurrentStage} />;
}
