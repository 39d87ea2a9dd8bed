import { useTranslation } from 'react-i18next';

import { useAirportId } from '@context/AirportContext';
import { useAirport } from '@hooks/useAirport';
import { useLights } from '@hooks/useLights';
import { useMapView } from '@hooks/useMapView';
import { useSyncAction } from '@hooks/useSyncAction';
import { joinParts } from '@i18n/joinParts';
import { Screen } from '@screens/Screen';

import { AirportMap } from './AirportMap';
import { LightsPlaceholder } from './LightsPlaceholder';

export function MapScreen() {
  const { t } = useTranslation('map');
  const airportId = useAirportId();
  const airport = useAirport(airportId);
  const { status, lights, error } = useLights(airportId);
  const mapView = useMapView();
  const syncAction = useSyncAction();
  const hasLights = status === 'ready' && lights.length > 0;
  const viewTitle = t('subtitle', { view: t(`views.${mapView.view.name}`) });

  return (
    <Screen
      title={airport.name}
      subtitle={joinParts(airport.icao, hasLights && viewTitle)}
      navigationIcon="menu"
      actions={[syncAction]}
      isScrollable={!hasLights}
    >
      {hasLights ? (
        <AirportMap airportId={airportId} lights={lights} mapView={mapView} />
      ) : (
        <LightsPlaceholder airport={airport} status={status} error={error} />
      )}
    </Screen>
  );
}
