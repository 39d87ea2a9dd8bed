import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@components/organisms/TabBar';
import { useLight } from '@hooks/useLight';
import { useLightHistory } from '@hooks/useLightHistory';
import { describeLight } from '@i18n/describeLight';
import { showLightOnMap } from '@navigation/routes';
import { Screen } from '@screens/Screen';

import { AssetTab } from './AssetTab';
import { CircuitTab } from './CircuitTab';
import { HistoryTab } from './HistoryTab';
import { MissingLightScreen } from './MissingLightScreen';
import { PhotometricTab } from './PhotometricTab';
import { RecordButtons } from './RecordButtons';
import { TorqueTab } from './TorqueTab';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Asset', titleKey: 'asset.title', iconName: 'information-outline', Content: AssetTab },
  { name: 'Circuit', titleKey: 'circuit.title', iconName: 'flash-outline', Content: CircuitTab },
  { name: 'Photometric', titleKey: 'photometric.title', iconName: 'brightness-6', Content: PhotometricTab },
  { name: 'Torque', titleKey: 'torque.title', iconName: 'wrench', Content: TorqueTab },
  { name: 'LightHistory', titleKey: 'history.title', iconName: 'history', Content: HistoryTab },
];

function LightTabs({ light }) {
  const { t } = useTranslation('lightDetail');
  const history = useLightHistory(light.airportId, light.id);
  const renderTabBar = (props) => (
    <>
      <RecordButtons light={light} />
      <TabBar {...props} />
    </>
  );
  return (
    <Tab.Navigator backBehavior="none" tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, titleKey, iconName, Content }) => (
        <Tab.Screen key={name} name={name} options={{ title: t(titleKey), iconName }}>
          {() => <Content light={light} history={history} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function LightDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { airportId, lightId } = route.params;
  const light = useLight(airportId, lightId);
  if (!light) return <MissingLightScreen />;

  const mapAction = {
    icon: 'map-marker-outline',
    label: t('lightDetail:showOnMap'),
    onPress: () => showLightOnMap(navigation, { airportId, lightId }),
  };
  return (
    <Screen
      title={light.code}
      subtitle={describeLight(t, light)}
      actions={light.decommissionedAt ? [] : [mapAction]}
      isScrollable={false}
    >
      <LightTabs light={light} />
    </Screen>
  );
}
