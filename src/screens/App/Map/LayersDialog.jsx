import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { Dialog } from '@components/organisms/Dialog';
import { useRuntimeStore } from '@hooks/useRuntimeStore';

import { OfflineImagery } from './OfflineImagery';

const BASE_MAP_ICONS = { plan: 'map-outline', satellite: 'satellite-variant' };

/** Switches between the plan and the satellite imagery of `airport`. */
export function LayersDialog({ airport, hasPlan, onDismiss }) {
  const { t } = useTranslation('map');
  const { baseMap, selectBaseMap } = useRuntimeStore('mapView');
  const options = Object.entries(BASE_MAP_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`layers.${value}`),
  }));
  return (
    <Dialog
      title={t('layers.title')}
      actions={[{ label: t('common:done'), onPress: onDismiss }]}
      onDismiss={onDismiss}
    >
      {airport.imagery ? (
        <>
          <SegmentedControl
            label={t('layers.title')}
            options={options}
            value={baseMap}
            onChange={selectBaseMap}
          />
          <OfflineImagery airport={airport} />
        </>
      ) : (
        <Notice
          tone="neutral"
          icon={BASE_MAP_ICONS.satellite}
          title={t('layers.noImagery')}
          message={t('layers.askAdministrator')}
        />
      )}
      {!hasPlan && (
        <Notice
          tone="neutral"
          icon={BASE_MAP_ICONS.plan}
          title={t('layers.noPlan')}
          message={t('layers.askAdministrator')}
        />
      )}
    </Dialog>
  );
}
