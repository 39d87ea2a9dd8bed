import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Text } from '@components/atoms/Text';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { LightMap } from '@components/organisms/LightMap/LightMap';
import { useFormat } from '@hooks/useFormat';
import { usePlan } from '@hooks/usePlan';

import { Legend } from './Legend';
import { SideBarLayout } from './SideBarLayout';
import { TorqueDateControl } from './TorqueDateControl';

const DETAIL_TABS = { faults: 'Asset', torque: 'Torque' };

function ViewSummary({ lightCount, view, torqueSince }) {
  const { t } = useTranslation('map');
  const { formatDate } = useFormat();
  return (
    <>
      <Text variant="subtitle" weight="bold">
        {t('lightCount', { count: lightCount })}
      </Text>
      <Text variant="label" color="textSecondary">
        {view.name === 'torque' ? t('torqueDate.value', { date: formatDate(torqueSince) }) : t('pressHint')}
      </Text>
    </>
  );
}

function ViewOptions({ views, view, selectView, torqueSince, setTorqueSince }) {
  const { t } = useTranslation('map');
  const options = views.map(({ name }) => ({ value: name, label: t(`views.${name}`) }));
  return (
    <>
      <SegmentedControl label={t('viewSwitcher')} options={options} value={view.name} onChange={selectView} />
      {view.name === 'torque' && <TorqueDateControl value={torqueSince} onChange={setTorqueSince} />}
    </>
  );
}

/** The map of a downloaded airport with its side bar. `mapView` is the result of `useMapView`. */
export function AirportMap({ airportId, lights, mapView }) {
  const navigation = useNavigation();
  const plan = usePlan(airportId);
  const { view, torqueSince } = mapView;

  function openLight(light) {
    navigation.navigate('LightDetail', { airportId, lightId: light.id, screen: DETAIL_TABS[view.name] });
  }

  return (
    <SideBarLayout
      renderMap={(bottomInset) => (
        <LightMap
          lights={lights}
          plan={plan}
          view={view}
          bottomInset={bottomInset}
          onPressLight={openLight}
        />
      )}
      header={<ViewSummary lightCount={lights.length} view={view} torqueSince={torqueSince} />}
      legend={<Legend lights={lights} view={view} />}
      options={<ViewOptions {...mapView} />}
    />
  );
}
