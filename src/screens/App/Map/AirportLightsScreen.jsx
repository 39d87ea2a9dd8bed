import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useLights } from '@hooks/useLights';
import { useMapView } from '@hooks/useMapView';
import { useSyncAction } from '@hooks/useSyncAction';
import { joinParts } from '@i18n/joinParts';
import { Screen } from '@screens/Screen';

import { LightsPlaceholder } from './LightsPlaceholder';
import { useIsNarrowScreen } from './useIsNarrowScreen';

/**
 * The frame of the Map and Lights tabs. Once the airport has lights, it renders `Content` with the props
 * `airport`, `lights`, `mapView` and `onOpenLight`; until then it says why there are none, or
 * renders `EmptyContent`, if given, for a complete download without lights.
 */
export function AirportLightsScreen({ airport, title, Content, EmptyContent }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { status, lights, error } = useLights(airport.id);
  const mapView = useMapView(airport);
  const syncAction = useSyncAction();
  const isNarrow = useIsNarrowScreen();
  const hasLights = status === 'ready' && lights.length > 0;
  const VisibleContent = hasLights ? Content : status === 'ready' && EmptyContent;
  const viewTitle = t('subtitle', { view: t(`views.${mapView.view.name}`) });
  const detailTab = mapView.view.name === 'torque' ? 'Torque' : 'Asset';
  const scanAction = {
    icon: 'barcode-scan',
    label: t('scanTag:title'),
    onPress: () => navigation.navigate('ScanTag', { airportId: airport.id, detailTab }),
  };

  function openLight(light) {
    Keyboard.dismiss();
    navigation.navigate('LightDetail', { airportId: airport.id, lightId: light.id, screen: detailTab });
  }

  return (
    <Screen
      title={title}
      subtitle={joinParts(!isNarrow && airport.icao, hasLights && viewTitle)}
      navigationIcon="menu"
      actions={[scanAction, syncAction]}
      isScrollable={!VisibleContent}
    >
      {VisibleContent ? (
        <VisibleContent airport={airport} lights={lights} mapView={mapView} onOpenLight={openLight} />
      ) : (
        <LightsPlaceholder airport={airport} status={status} error={error} />
      )}
    </Screen>
  );
}
