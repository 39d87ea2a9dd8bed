import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createLightFilter } from '@domain/map/lightFilter';
import { getTorqueStatus } from '@domain/torque';
import { useFormat } from '@hooks/useFormat';
import { useTorqueSince } from '@hooks/useTorqueSince';
import { Screen } from '@screens/Screen';
import { UnavailableState } from '@screens/UnavailableState';

import { SetupForm } from './SetupForm';

function selectLights(airportLights, filter, since) {
  const matches = filter ? createLightFilter(filter).filterLights(airportLights) : airportLights;
  const dueLights = matches.filter((light) => getTorqueStatus(light, since) === 'due');
  return { airportLights, dueLights, since, isFiltered: matches.length < airportLights.length };
}

/** Sets up a run on the lights that match the map's `filter` and still need a torque. */
export function RunSetup({ airportId, lights, filter }) {
  const { t } = useTranslation('torqueRun');
  const { formatDate } = useFormat();
  const since = useTorqueSince();
  // A snapshot, so that a colleague's work does not move the first light during setup. The run drops it later.
  const [selection] = useState(() => selectLights(lights, filter, since));

  if (selection.dueLights.length > 0) return <SetupForm airportId={airportId} selection={selection} />;
  return (
    <Screen title={t('title')} navigationIcon="close">
      <UnavailableState
        icon="check-all"
        title={t('setup.emptyTitle')}
        message={t('setup.emptyMessage', { date: formatDate(since) })}
      />
    </Screen>
  );
}
