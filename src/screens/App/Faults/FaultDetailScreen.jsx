import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@components/molecules/SectionHeading';
import { useFault } from '@hooks/useFault';
import { useLight } from '@hooks/useLight';
import { useQueue } from '@hooks/useQueue';
import { showLightOnMap } from '@navigation/routes';
import { FailedRecordCard } from '@screens/App/SyncStatus/FailedRecordCard';
import { DecommissionedNotice } from '@screens/App/LightDetail/DecommissionedNotice';
import { Screen } from '@screens/Screen';
import { UnavailableState } from '@screens/UnavailableState';

import { FaultButtons } from './FaultButtons';
import { FaultSummary } from './FaultSummary';
import { FaultTimeline } from './FaultTimeline';
import { LightLink } from './LightLink';

/** The user's refused records of the fault. They are not applied, so the timeline leaves them out. */
function RefusedRecords({ faultId }) {
  return useQueue()
    .records.filter(({ id, body, syncState }) => syncState === 'failed' && (body.faultId ?? id) === faultId)
    .map((record) => <FailedRecordCard key={record.id} record={record} />);
}

export function FaultDetailScreen({ navigation, route }) {
  const { t } = useTranslation('faults');
  const { airportId, faultId } = route.params;
  const fault = useFault(airportId, faultId);
  const light = useLight(airportId, fault?.lightId);

  if (!fault || !light) {
    return (
      <Screen title={t('detail.title')}>
        <RefusedRecords faultId={faultId} />
        <UnavailableState
          icon="file-question-outline"
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </Screen>
    );
  }

  const mapAction = {
    icon: 'map-marker-outline',
    label: t('lightDetail:showOnMap'),
    onPress: () => showLightOnMap(navigation, { airportId, lightId: light.id }),
  };
  const buttons = fault.isLinkable && <FaultButtons airportId={airportId} fault={fault} />;
  return (
    <Screen
      title={t('detail.title')}
      subtitle={light.code}
      actions={light.decommissionedAt ? [] : [mapAction]}
      footer={light.decommissionedAt ? <DecommissionedNotice light={light} /> : buttons}
    >
      <RefusedRecords faultId={faultId} />
      <FaultSummary airportId={airportId} fault={fault} />
      <LightLink light={light} />
      <SectionHeading icon="timeline-clock-outline" title={t('detail.timeline')} />
      <FaultTimeline fault={fault} />
    </Screen>
  );
}
