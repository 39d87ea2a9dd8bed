import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCovered } from '@domain/inspectionRound/coverage';
import { createFaultsView } from '@domain/map/views';
import { useProgress } from '@hooks/useProgress';
import { LoadedAirport } from '@screens/App/LoadedAirport';
import { AirfieldMap } from '@screens/App/Map/AirfieldMap';
import { LightChooser } from '@screens/App/Map/LightChooser';
import { Screen } from '@screens/Screen';

import { LampOutDialog } from './LampOutDialog';
import { NextCheck } from './NextCheck';
import { ROUND_KIND, useRound } from './useRound';

const FAULTS_VIEW = createFaultsView();

function LightPicker({ airport, lights, progress }) {
  const { t } = useTranslation('round');
  const navigation = useNavigation();
  const { airportId, purpose } = useRoute().params;
  const { rows, faults, toggleRow } = useRound(airportId, progress);
  const [candidates, setCandidates] = useState([]);
  const [showsAllLights, setShowsAllLights] = useState(false);
  const { coverage } = progress.setup;
  const coveredLights = useMemo(() => selectCovered(lights, coverage), [lights, coverage]);
  // A new register can leave a round with none of its lights.
  const shownLights = showsAllLights || coveredLights.length === 0 ? lights : coveredLights;
  const clearCandidates = () => setCandidates([]);

  function openFaultForm(light) {
    clearCandidates();
    navigation.navigate('FaultForm', { airportId, lightId: light.id });
  }

  function handlePickLights(pickedLights) {
    if (purpose === 'otherFault' && pickedLights.length === 1) openFaultForm(pickedLights[0]);
    else setCandidates(pickedLights);
  }

  const filterAction = {
    icon: showsAllLights ? 'filter-off-outline' : 'filter',
    label: t(showsAllLights ? 'map.showRound' : 'map.showAll'),
    onPress: () => setShowsAllLights(!showsAllLights),
  };

  return (
    <Screen
      title={t(purpose)}
      subtitle={t('map.instruction')}
      actions={[filterAction]}
      isScrollable={false}
      footer={
        <NextCheck airportId={airportId} rows={rows} isCovered={candidates.length > 0} onToggle={toggleRow} />
      }
    >
      <AirfieldMap
        airport={airport}
        lights={shownLights}
        view={FAULTS_VIEW}
        onPickLights={handlePickLights}
      />
      {candidates.length > 0 && purpose === 'lampOut' && (
        <LampOutDialog
          candidates={candidates}
          roundId={progress.id}
          roundFaults={faults}
          onOtherFault={openFaultForm}
          onClose={clearCandidates}
        />
      )}
      {candidates.length > 0 && purpose === 'otherFault' && (
        <LightChooser
          lights={candidates}
          view={FAULTS_VIEW}
          onChoose={openFaultForm}
          onDismiss={clearCandidates}
        />
      )}
    </Screen>
  );
}

function RoundMap({ airport, lights }) {
  const progress = useProgress(ROUND_KIND, airport.id);
  return progress && <LightPicker airport={airport} lights={lights} progress={progress} />;
}

/** Picks the light of a fault. It stays open, so that the next lamp out takes only two taps. */
export function RoundMapScreen() {
  const { t } = useTranslation('round');
  return <LoadedAirport title={t('title')} Content={RoundMap} />;
}
