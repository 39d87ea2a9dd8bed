import { useAirportId } from '@context/AirportContext';
import { useAirport } from '@hooks/useAirport';

import { AirportLightsScreen } from './AirportLightsScreen';
import { AirportMap } from './AirportMap';
import { useIsNarrowScreen } from './useIsNarrowScreen';

export function MapScreen() {
  const airport = useAirport(useAirportId());
  // A wrapped name would take its height from the map.
  const title = useIsNarrowScreen() ? airport.icao : airport.name;
  return <AirportLightsScreen airport={airport} title={title} Content={AirportMap} />;
}
