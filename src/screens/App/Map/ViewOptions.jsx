import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@components/molecules/SegmentedControl';

import { CircuitFilter } from './CircuitFilter';
import { TorqueDateControl } from './TorqueDateControl';

/** The view switcher, torque date and circuit filter. `mapView` is the result of `useMapView`. */
export function ViewOptions({ lights, mapView }) {
  const { t } = useTranslation('map');
  const { views, view, selectView, torqueSince, setTorqueSince, circuitIds, selectCircuits } = mapView;
  const options = views.map(({ name }) => ({ value: name, label: t(`views.${name}`) }));
  return (
    <>
      <SegmentedControl label={t('viewSwitcher')} options={options} value={view.name} onChange={selectView} />
      {view.name === 'torque' && <TorqueDateControl value={torqueSince} onChange={setTorqueSince} />}
      <CircuitFilter lights={lights} value={circuitIds} onChange={selectCircuits} />
    </>
  );
}
