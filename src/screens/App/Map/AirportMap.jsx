import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SearchField } from '@components/molecules/SearchField';
import { TORQUE_RUN_KIND } from '@domain/torqueRun/runState';
import { useLightSearch } from '@hooks/useLightSearch';
import { InspectionRoundButton } from '@screens/App/InspectionRound/InspectionRoundButton';
import { ROUND_KIND } from '@screens/App/InspectionRound/useRound';
import { TorqueRunButton } from '@screens/App/TorqueRun/TorqueRunButton';

import { ActiveFilterChip } from './ActiveFilterChip';
import { AirfieldMap } from './AirfieldMap';
import { Legend } from './Legend';
import { LightChooser } from './LightChooser';
import { ResumeChip } from './ResumeChip';
import { SearchResults } from './SearchResults';
import { SideBarLayout } from './SideBarLayout';
import { ViewOptions } from './ViewOptions';

const MIN_MAP_HEIGHT = 160;

/** Holds whether the side bar is open. A new `selection` of lights closes it, so that it cannot cover them. */
function useSideBarState(selection) {
  const [isOpen, setIsOpen] = useState(false);
  const [previousSelection, setPreviousSelection] = useState(selection);
  if (selection !== previousSelection) {
    setPreviousSelection(selection);
    if (selection) setIsOpen(false);
  }
  return [isOpen, setIsOpen];
}

/** The map of a downloaded airport with its side bar. The route's `lightId` param is the selected light. */
export function AirportMap({ airport, lights, mapView, onOpenLight }) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const selection = useRoute().params;
  const { view, circuitIds, lightSet } = mapView;
  const { searchText, setSearchText, filter, matches } = useLightSearch(lights, mapView);
  const [isSideBarOpen, setIsSideBarOpen] = useSideBarState(selection?.lightId ? selection : lightSet);
  const [candidates, setCandidates] = useState(null);

  function handleSearchChange(text) {
    setSearchText(text);
    setIsSideBarOpen(text !== '');
  }

  function selectLight(light) {
    Keyboard.dismiss();
    navigation.setParams({ lightId: light?.id });
  }

  function handlePick(pickedLights) {
    setCandidates(pickedLights.length > 1 ? pickedLights : null);
    if (pickedLights.length === 1) onOpenLight(pickedLights[0]);
  }

  function renderMap(bottomInset) {
    return (
      <AirfieldMap
        airport={airport}
        lights={lights}
        view={view}
        filter={filter}
        selection={selection}
        bottomInset={bottomInset}
        onPickLights={handlePick}
        onPressGround={() => selectLight(null)}
      >
        {(!isSideBarOpen || filter.hasSearch || lightSet) && <ActiveFilterChip mapView={mapView} />}
        {!isSideBarOpen && (
          <>
            <ResumeChip kind={TORQUE_RUN_KIND} routeName="TorqueRun" label={t('torqueRun:resume')} />
            <ResumeChip kind={ROUND_KIND} routeName="InspectionRound" label={t('round:resume')} />
          </>
        )}
      </AirfieldMap>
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
        footer={
          view.name === 'torque' ? (
            <TorqueRunButton
              airportId={airport.id}
              filter={{ searchText, circuitIds, codes: lightSet?.codes }}
            />
          ) : (
            !filter.hasSearch && <InspectionRoundButton airportId={airport.id} />
          )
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
          onChoose={(light) => handlePick([light])}
          onDismiss={() => setCandidates(null)}
        />
      )}
    </>
  );
}
