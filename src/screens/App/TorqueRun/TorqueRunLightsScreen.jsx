import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { useTorqueRun } from '@hooks/useTorqueRun';
import { MissingLightScreen } from '@screens/App/LightDetail/MissingLightScreen';
import { Screen } from '@screens/Screen';

import { RunLightList } from './RunLightList';
import { useRunCommands } from './useRunCommands';

function RunLights({ run }) {
  const { t } = useTranslation('torqueRun');
  const navigation = useNavigation();
  const { runCommand } = useRunCommands(run);
  const { isReversed } = run.state;
  const indexes = [...run.route.keys()].filter((index) => run.route[index] !== null);
  if (isReversed) indexes.reverse();

  function goToLight(index) {
    runCommand(async (commands) => {
      if (index !== run.currentIndex) await commands.goToIndex(index);
      navigation.goBack();
    });
  }

  const reverseButton = (
    <Button
      variant="outline"
      icon="swap-vertical"
      label={t('list.reverse')}
      onPress={() => runCommand((commands) => commands.reverseDirection())}
    />
  );
  return (
    <Screen
      title={t('list.title')}
      subtitle={t('tally', run.counts)}
      isScrollable={false}
      footer={reverseButton}
    >
      <RunLightList
        key={isReversed}
        run={run}
        indexes={indexes}
        initialScrollIndex={Math.max(indexes.indexOf(run.currentIndex) - 2, 0)}
        onSelect={goToLight}
      />
    </Screen>
  );
}

export function TorqueRunLightsScreen({ route }) {
  const run = useTorqueRun(route.params.airportId);
  return run ? <RunLights run={run} /> : <MissingLightScreen />;
}
