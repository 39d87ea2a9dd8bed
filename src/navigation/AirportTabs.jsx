import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@components/organisms/TabBar';
import { AirportContext } from '@context/AirportContext';
import { useAirport } from '@hooks/useAirport';
import { useLiveUpdates } from '@hooks/useLiveUpdates';
import { FaultsScreen } from '@screens/App/Faults/FaultsScreen';
import { LightsScreen } from '@screens/App/Lights/LightsScreen';
import { MapScreen } from '@screens/App/Map/MapScreen';
import { OverviewScreen } from '@screens/App/Overview/OverviewScreen';

const Tab = createBottomTabNavigator();

function AirportTabNavigator({ airportId }) {
  const { t } = useTranslation('navigation');
  useLiveUpdates(airportId);
  return (
    <AirportContext value={airportId}>
      <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        <Tab.Screen name="Map" component={MapScreen} options={{ title: t('map'), iconName: 'map-outline' }} />
        <Tab.Screen
          name="Lights"
          component={LightsScreen}
          options={{ title: t('lightList:title'), iconName: 'lightbulb-on-outline', freezeOnBlur: true }}
        />
        <Tab.Screen
          name="Faults"
          component={FaultsScreen}
          options={{ title: t('faults:title'), iconName: 'alert-outline' }}
        />
        {/* Frozen, so that its lights are not counted again for each torque while another tab is open. */}
        <Tab.Screen
          name="Overview"
          component={OverviewScreen}
          options={{ title: t('overview:title'), iconName: 'view-dashboard-outline', freezeOnBlur: true }}
        />
      </Tab.Navigator>
    </AirportContext>
  );
}

/** The drawer keeps this route mounted, so the `key` discards one airport's screen state for the next. */
export function AirportTabs({ route }) {
  const { airportId } = route.params;
  const airport = useAirport(airportId);
  return airport ? <AirportTabNavigator key={airportId} airportId={airportId} /> : null;
}
