import { useAirportId } from '@context/AirportContext';
import { useAirport } from '@hooks/useAirport';

import { AirportLightsScreen } from './AirportLightsScreen';
import { AirportMap } from './AirportMap';

export function MapScreen() {
  const airport = useAirport(useAirportId());
  return <AirportLightsScreen airport={airport} title={airport.name} Content={AirportMap} />;
}
