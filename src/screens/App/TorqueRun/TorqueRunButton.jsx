import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { TORQUE_RUN_KIND } from '@domain/torqueRun/runState';
import { useProgress } from '@hooks/useProgress';

/** Starts a run on the lights that match `filter` (`{searchText, circuitIds}`), or resumes the one in progress. */
export function TorqueRunButton({ airportId, filter, ...buttonProps }) {
  const { t } = useTranslation('torqueRun');
  const navigation = useNavigation();
  const label = t(useProgress(TORQUE_RUN_KIND, airportId) ? 'resume' : 'start');
  return (
    <Button
      icon="wrench"
      label={label}
      onPress={() => navigation.navigate('TorqueRun', { airportId, filter })}
      {...buttonProps}
    />
  );
}
