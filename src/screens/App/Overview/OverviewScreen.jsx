import { useTranslation } from 'react-i18next';

import { useAirportId } from '@context/AirportContext';
import { useAirport } from '@hooks/useAirport';
import { useAirportUser } from '@hooks/useAirportUser';
import { useLights } from '@hooks/useLights';
import { useServiceability } from '@hooks/useServiceability';
import { useSyncAction } from '@hooks/useSyncAction';
import { LightsPlaceholder } from '@screens/App/Map/LightsPlaceholder';
import { Screen } from '@screens/Screen';

import { FixFirst } from './FixFirst';
import { RunwayServiceability } from './RunwayServiceability';
import { OverviewSummary } from './summary/OverviewSummary';
import { SystemGroupCard } from './SystemGroupCard';
import { UnassessedLights } from './UnassessedLights';

function Serviceability({
  assessment: { directions, elements, papis, stopBars, taxiways, unassessedLights, unassessedOutLights },
}) {
  const { t } = useTranslation('overview');
  const condition = t('objectives:lowVisibility');
  return (
    <>
      <UnassessedLights lights={unassessedLights} outCount={unassessedOutLights.length} />
      {directions.length > 0 && <RunwayServiceability directions={directions} />}
      <FixFirst elements={elements} />
      <SystemGroupCard title={t('groups.papis')} elements={papis} />
      <SystemGroupCard title={t('groups.stopBars')} condition={condition} elements={stopBars} />
      <SystemGroupCard title={t('groups.taxiways')} condition={condition} elements={taxiways} />
    </>
  );
}

export function OverviewScreen({ navigation }) {
  const { t } = useTranslation('overview');
  const airportId = useAirportId();
  const airport = useAirport(airportId);
  const user = useAirportUser(airportId);
  const { status, lights, error } = useLights(airportId);
  const assessment = useServiceability(airportId);
  const syncAction = useSyncAction();
  const openHistory = () => navigation.navigate('History', { airportId });
  const supervisorActions = user?.isSupervisor
    ? [{ icon: 'history', label: t('openHistory'), onPress: openHistory }]
    : [];

  return (
    <Screen
      title={t('title')}
      subtitle={airport.name}
      navigationIcon="menu"
      actions={[...supervisorActions, syncAction]}
    >
      {assessment && lights.length > 0 ? (
        <>
          <Serviceability assessment={assessment} />
          <OverviewSummary airport={airport} lights={lights} assessment={assessment} />
        </>
      ) : (
        <LightsPlaceholder airport={airport} status={status} error={error} />
      )}
    </Screen>
  );
}
