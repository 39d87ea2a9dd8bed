import { useTranslation } from 'react-i18next';

import { DetailSection } from '@components/molecules/DetailSection';
import { ScrollContent } from '@components/molecules/ScrollContent';
import { useFormat } from '@hooks/useFormat';
import { getFaultStatePill } from '@i18n/describeLight';

import { UnresolvedFaults } from './UnresolvedFaults';

export function AssetTab({ light }) {
  const { t } = useTranslation('lightDetail');
  const { formatDate } = useFormat();
  const formatCoordinate = (degrees, positiveKey, negativeKey) =>
    t(`asset.${degrees < 0 ? negativeKey : positiveKey}`, { degrees: Math.abs(degrees).toFixed(6) });

  const statusPill = light.decommissionedAt
    ? { tone: 'neutral', icon: 'archive-outline', label: t('decommissioned.status') }
    : getFaultStatePill(t, light.faultState);
  const assetRows = [
    { icon: 'list-status', label: t('asset.status'), pill: statusPill },
    { icon: 'lightbulb-on-outline', label: t('asset.type'), value: light.type },
    { icon: 'factory', label: t('asset.manufacturer'), value: light.manufacturer },
    { icon: 'tag-outline', label: t('asset.model'), value: light.model },
    { icon: 'barcode', label: t('asset.serial'), value: light.serial },
    {
      icon: 'calendar-outline',
      label: t('asset.installDate'),
      value: light.installDate && formatDate(light.installDate),
    },
    {
      icon: 'swap-horizontal',
      label: t('asset.lastReplaced'),
      value: light.lastReplacedAt && formatDate(light.lastReplacedAt),
    },
    {
      icon: 'clipboard-check-outline',
      label: t('asset.lastInspected'),
      value: light.lastInspectedAt && formatDate(light.lastInspectedAt),
    },
  ];
  const positionRows = [
    {
      icon: 'dots-grid',
      label: t('asset.system'),
      value: light.lightingSystem && t(`lights:system.${light.lightingSystem}`),
    },
    { icon: 'road-variant', label: t('asset.surface'), value: light.surfaceDesignator },
    { icon: 'latitude', label: t('asset.latitude'), value: formatCoordinate(light.lat, 'north', 'south') },
    { icon: 'longitude', label: t('asset.longitude'), value: formatCoordinate(light.lon, 'east', 'west') },
  ];
  return (
    <ScrollContent>
      <UnresolvedFaults light={light} />
      <DetailSection icon="information-outline" title={t('asset.title')} rows={assetRows} />
      <DetailSection icon="map-marker-outline" title={t('asset.position')} rows={positionRows} />
    </ScrollContent>
  );
}
