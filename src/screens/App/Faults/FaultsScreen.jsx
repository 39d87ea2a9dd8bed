import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAirportId } from '@context/AirportContext';
import { useAirport } from '@hooks/useAirport';
import { useFaultsInService } from '@hooks/useFaultsInService';
import { useLights } from '@hooks/useLights';
import { useSyncAction } from '@hooks/useSyncAction';
import { LightsPlaceholder } from '@screens/App/Map/LightsPlaceholder';
import { Screen } from '@screens/Screen';

import { FaultList } from './FaultList';

export function FaultsScreen({ navigation }) {
  const { t } = useTranslation('faults');
  const airportId = useAirportId();
  const airport = useAirport(airportId);
  // Lights and faults are one download, with one status.
  const { status, error } = useLights(airportId);
  const faults = useFaultsInService(airportId);
  const syncAction = useSyncAction();

  function openFault(fault) {
    Keyboard.dismiss();
    navigation.navigate('FaultDetail', { airportId, faultId: fault.id });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={airport.name}
      navigationIcon="menu"
      actions={[syncAction]}
      isScrollable={status !== 'ready'}
    >
      {status === 'ready' ? (
        <FaultList faults={faults} onOpenFault={openFault} />
      ) : (
        <LightsPlaceholder airport={airport} status={status} error={error} />
      )}
    </Screen>
  );
}
