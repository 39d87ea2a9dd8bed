import { useRoute } from '@react-navigation/native';

import { AirportContext } from '@context/AirportContext';
import { useAirport } from '@hooks/useAirport';
import { useLights } from '@hooks/useLights';
import { Screen } from '@screens/Screen';

import { LightsPlaceholder } from './Map/LightsPlaceholder';

/** Renders the screen `Content` with the route's `airport` and `lights`, or says why there are no lights. */
export function LoadedAirport({ title, Content }) {
  const { airportId } = useRoute().params;
  const airport = useAirport(airportId);
  const { status, lights, error } = useLights(airportId);
  if (!airport) return null;
  if (lights.length === 0) {
    return (
      <Screen title={title}>
        <LightsPlaceholder airport={airport} status={status} error={error} />
      </Screen>
    );
  }
  return (
    <AirportContext value={airportId}>
      <Content airport={airport} lights={lights} />
    </AirportContext>
  );
}
