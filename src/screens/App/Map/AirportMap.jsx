import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { SearchField } from '@components/molecules/SearchField';
import { LightMap } from '@components/organisms/LightMap/LightMap';
import { useRuntime } from '@context/RuntimeContext';
import { useLightSearch } from '@hooks/useLightSearch';
import { usePlan } from '@hooks/usePlan';
import { useRuntimeStore } from '@hooks/useRuntimeStore';
import { spacing } from '@themes/tokens';

import { ActiveCircuitsChip } from './ActiveCircuitsChip';
import { LayersDialog } from './LayersDialog';
import { Legend } from './Legend';
import { LightChooser } from './LightChooser';
import { SearchResults } from './SearchResults';
import { SideBarLayout } from './SideBarLayout';
import { ViewOptions } from './ViewOptions';

const MIN_MAP_HEIGHT = 160;

const styles = StyleSheet.create({
  circuitsChip: { position: 'absolute', top: spacing.sm, left: spacing.sm, maxWidth: '70%' },
});

function useVisibleImagery(airport) {
  const { imagery } = useRuntime();
  const isSatellite = useRuntimeStore('mapView', (state) => state.baseMap === 'satellite');
  if (!isSatellite || !airport.imagery) return null;
  return { source: imagery.getSource(airport), attribution: airport.imagery.attribution };
}

/** Holds whether the side bar is open. A newly selected light closes it, so that it cannot cover the light. */
function useSideBarState(selection) {
  const [isOpen, setIsOpen] = useState(false);
  const [previousSelection, setPreviousSelection] = useState(selection);
  if (selection !== previousSelection) {
    setPreviousSelection(selection);
    if (selection?.lightId) setIsOpen(false);
  }
  return [isOpen, setIsOpen];
}

/** The map of a downloaded airport with its side bar. The route's `lightId` param is the selected light. */
export function AirportMap({ airport, lights, mapView, onOpenLight }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const selection = useRoute().params;
  const plan = usePlan(airport.id);
  const imagery = useVisibleImagery(airport);
  const { view, circuitIds } = mapView;
  const { searchText, setSearchText, filter, matches } = useLightSearch(lights, circuitIds);
  const [isSideBarOpen, setIsSideBarOpen] = useSideBarState(selection);
  const [isLayersDialogOpen, setIsLayersDialogOpen] = useState(false);
  const [candidates, setCandidates] = useState(null);

  function handleSearchChange(text) {
    setSearchText(text);
    setIsSideBarOpen(text !== '');
  }

  function selectLight(light) {
    Keyboard.dismiss();
    navigation.setParams({ lightId: light?.id });
  }

  function openLight(light) {
    setCandidates(null);
    onOpenLight(light);
  }

  function handleMapPress(pressedLights) {
    if (pressedLights.length === 0) selectLight(null);
    else if (pressedLights.length === 1) openLight(pressedLights[0]);
    else setCandidates(pressedLights);
  }

  function renderMap(bottomInset) {
    return (
      <>
        <LightMap
          lights={lights}
          plan={plan}
          imagery={imagery}
          view={view}
          filter={filter}
          selection={selection}
          bottomInset={bottomInset}
          actions={[
            { icon: 'layers-outline', label: t('layers.title'), onPress: () => setIsLayersDialogOpen(true) },
          ]}
          onPress={handleMapPress}
        />
        {(!isSideBarOpen || filter.hasSearch) && (
          <ActiveCircuitsChip mapView={mapView} style={styles.circuitsChip} />
        )}
      </>
    );
  }

  return (
    <>
      <SideBarLayout
        isOpen={isSideBarOpen}
        onOpenChange={setIsSideBarOpen}
        // Search results need the space that the keyboard leaves.
        minMapHeight={filter.hasSearch ? 0 : MIN_MAP_HEIGHT}
        renderMap={renderMap}
        header={
          <SearchField label={t('search.label')} value={searchText} onChangeText={handleSearchChange} />
        }
        legend={<Legend lights={matches} view={view} />}
      >
        {filter.hasSearch ? (
          <SearchResults
            matches={matches}
            mapView={mapView}
            onPressLight={(light) => {
              setSearchText('');
              selectLight(light);
            }}
          />
        ) : (
          <ViewOptions lights={lights} mapView={mapView} />
        )}
      </SideBarLayout>
      {candidates && (
        <LightChooser
          lights={candidates}
          view={view}
          onChoose={openLight}
          onDismiss={() => setCandidates(null)}
        />
      )}
      {isLayersDialogOpen && (
        <LayersDialog
          airport={airport}
          hasPlan={plan !== null}
          onDismiss={() => setIsLayersDialogOpen(false)}
        />
      )}
    </>
  );
}
