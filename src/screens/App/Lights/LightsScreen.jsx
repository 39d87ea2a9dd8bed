import { useTranslation } from 'react-i18next';

import { useAirportId } from '@context/AirportContext';
import { useAirport } from '@hooks/useAirport';
import { AirportLightsScreen } from '@screens/App/Map/AirportLightsScreen';

import { LightList } from './LightList';

export function LightsScreen() {
  const { t } = useTranslation('lightList');
  const airport = useAirport(useAirportId());
  return <AirportLightsScreen airport={airport} title={t('title')} Content={LightList} />;
}
