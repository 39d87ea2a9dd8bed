import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';

import { AirportsScreen } from '@screens/App/Airports/AirportsScreen';
import { SettingsScreen } from '@screens/App/Settings/SettingsScreen';
import { SyncStatusScreen } from '@screens/App/SyncStatus/SyncStatusScreen';

import { AirportTabs } from './AirportTabs';
import { DrawerMenu } from './DrawerMenu';
import { useInterruptedDraft } from './useInterruptedDraft';

const Drawer = createDrawerNavigator();

export function MainDrawer() {
  const { t } = useTranslation('navigation');
  useInterruptedDraft();
  return (
    <Drawer.Navigator
      backBehavior="history"
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 272, overflow: 'hidden' },
        overlayAccessibilityLabel: t('closeMenu'),
      }}
    >
      <Drawer.Screen name="Airports" component={AirportsScreen} />
      {/* A swipe from the edge pans the map. */}
      <Drawer.Screen name="Airport" component={AirportTabs} options={{ swipeEnabled: false }} />
      <Drawer.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}
