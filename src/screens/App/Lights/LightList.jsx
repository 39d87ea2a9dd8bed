import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@components/molecules/EmptyState';
import { SearchableList } from '@components/organisms/SearchableList';
import { createCodeSorter, sortLights } from '@domain/map/lightOrder';
import { useLightSearch } from '@hooks/useLightSearch';
import { ActiveFilterChip } from '@screens/App/Map/ActiveFilterChip';
import { LightCard } from '@screens/App/Map/LightCard';
import { ViewOptions } from '@screens/App/Map/ViewOptions';

import { SortControl } from './SortControl';

/** Lists an airport's lights with the map's view and circuit filter. */
export function LightList({ lights, mapView, onOpenLight }) {
  const { t } = useTranslation('lightList');
  const { view, isFiltered, clearFilter } = mapView;
  const [order, setOrder] = useState({ field: 'code', isDescending: false });
  const [sortByCode] = useState(createCodeSorter);
  const lightsByCode = useMemo(() => sortByCode(lights), [sortByCode, lights]);
  const { searchText, setSearchText, matches } = useLightSearch(lightsByCode, mapView);
  const sortedLights = useMemo(() => sortLights(matches, { ...order, view }), [matches, order, view]);

  function showAllLights() {
    setSearchText('');
    clearFilter();
  }

  function renderHeader(showsOptions) {
    return (
      <>
        {showsOptions ? (
          <ViewOptions lights={lights} mapView={mapView} />
        ) : (
          <ActiveFilterChip mapView={mapView} />
        )}
        <SortControl lightCount={matches.length} order={order} onChange={setOrder} />
      </>
    );
  }

  return (
    <SearchableList
      items={sortedLights}
      search={{ label: t('map:search.label'), value: searchText, onChangeText: setSearchText }}
      optionsButton={{ icon: 'filter-variant', label: t('options') }}
      renderHeader={renderHeader}
      renderItem={(light) => <LightCard light={light} view={view} onPress={onOpenLight} />}
      emptyState={
        <EmptyState
          icon="magnify"
          title={t('map:search.noMatch')}
          message={t(isFiltered ? 'map:search.checkFilter' : 'map:search.checkText')}
          action={{ label: t('showAll'), onPress: showAllLights }}
        />
      }
    />
  );
}
