import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useProgress } from '@hooks/useProgress';

import { ROUND_KIND } from './useRound';

export function InspectionRoundButton({ airportId }) {
  const { t } = useTranslation('round');
  const navigation = useNavigation();
  const progress = useProgress(ROUND_KIND, airportId);
  return (
    <Button
      icon="car-search-outline"
      label={t(progress ? 'resume' : 'open')}
      onPress={() => navigation.navigate('InspectionRound', { airportId })}
    />
  );
}
