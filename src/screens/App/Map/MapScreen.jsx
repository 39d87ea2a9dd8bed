import { useAirportId } from '@context/AirportContext';
import { useAirport } from '@hooks/useAirport';
import { usePlan } from '@hooks/usePlan';

import { AirportLightsScreen } from './AirportLightsScreen';
import { AirportMap } from './AirportMap';
import { PlanWithoutLights } from './PlanWithoutLights';
import { useIsNarrowScreen } from './useIsNarrowScreen';

export function MapScreen() {
  const airport = useAirport(useAirportId());
  const plan = usePlan(airport.id);
  // A wrapped name would take its height from the map.
  const title = useIsNarrowScreen() ? airport.icao : airport.name;
  return (
    <AirportLightsScreen
      airport={airport}
      title={title}
      Content={AirportMap}
      EmptyContent={plan?.features.length > 0 ? PlanWithoutLights : null}
    />
  );
}
