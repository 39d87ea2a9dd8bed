import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@components/molecules/LoadingState';
import { isRunOver } from '@domain/torqueRun/runState';
import { useLights } from '@hooks/useLights';
import { useTorqueRun } from '@hooks/useTorqueRun';
import { Screen } from '@screens/Screen';

import { ActiveRun } from './ActiveRun';
import { RunSummary } from './RunSummary';
import { RunSetup } from './setup/RunSetup';

export function TorqueRunScreen({ navigation, route }) {
  const { t } = useTranslation('torqueRun');
  const { airportId, filter } = route.params;
  const { status, lights } = useLights(airportId);
  // Keeps the summary on screen during the closing transition.
  const [finishedRun, setFinishedRun] = useState(null);
  const run = useTorqueRun(airportId) ?? finishedRun;

  async function finishRun(commands) {
    setFinishedRun(run);
    await commands.finishRun();
    navigation.goBack();
  }

  if (status !== 'ready') {
    return (
      <Screen title={t('title')} navigationIcon="close">
        <LoadingState />
      </Screen>
    );
  }
  if (!run) return <RunSetup airportId={airportId} lights={lights} filter={filter} />;
  return isRunOver(run) ? (
    <RunSummary run={run} onFinish={finishRun} />
  ) : (
    <ActiveRun run={run} lights={lights} />
  );
}
