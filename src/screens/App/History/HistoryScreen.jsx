import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { EmptyState } from '@components/molecules/EmptyState';
import { SearchField } from '@components/molecules/SearchField';
import { useRuntime } from '@context/RuntimeContext';
import {
  CLEARED_HISTORY_FILTERS,
  createHistoryQuery,
  DEFAULT_HISTORY_FILTERS,
  getDayRange,
} from '@domain/historyFilters';
import { useAirport } from '@hooks/useAirport';
import { useAirportHistory } from '@hooks/useAirportHistory';
import { useDebouncedValue } from '@hooks/useDebouncedValue';
import { Screen } from '@screens/Screen';
import { spacing } from '@themes/tokens';

import { HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';
import { HistorySummary } from './HistorySummary';

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 100;

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});

function EmptyHistory({ isFiltered, onClearFilters }) {
  const { t } = useTranslation('airportHistory');
  if (!isFiltered) return <EmptyState icon="history" title={t('emptyTitle')} message={t('emptyMessage')} />;
  const action = { label: t('clearFilters'), onPress: onClearFilters };
  return (
    <EmptyState icon="magnify" title={t('noMatchTitle')} message={t('noMatchMessage')} action={action} />
  );
}

/** The records of a whole airport, for supervisors. */
export function HistoryScreen({ navigation, route }) {
  const { airportId } = route.params;
  const { t } = useTranslation('airportHistory');
  const airport = useAirport(airportId);
  const currentTime = useRuntime().clock.getTime();
  const [filters, setFilters] = useState(DEFAULT_HISTORY_FILTERS);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const searchText = useDebouncedValue(filters.searchText, SEARCH_DELAY_MS);
  const query = createHistoryQuery({ ...filters, searchText }, currentTime);
  const history = useAirportHistory(airportId, query);

  function setSearchText(text) {
    setFilters({ ...filters, searchText: text });
  }

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setSearchText('');
  }

  const searchAction = isSearchOpen
    ? { icon: 'magnify-close', label: t('closeSearch') }
    : { icon: 'magnify', label: t('openSearch') };

  const days = getDayRange(filters, currentTime);
  const openAuditPack = () =>
    navigation.navigate('AuditPack', { airportId, circuitId: filters.circuitId, ...days });
  const footer = (
    <>
      <HistorySummary days={days} totalCount={history.totalCount} />
      {!isSearchOpen && (
        <Button icon="file-export-outline" label={t('auditPack:open')} onPress={openAuditPack} />
      )}
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={airport?.name}
      actions={[{ ...searchAction, onPress: toggleSearch }]}
      isScrollable={false}
      footer={footer}
    >
      {isSearchOpen && (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('searchLabel')}
            maxLength={MAX_SEARCH_LENGTH}
            value={filters.searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <HistoryList
        airportId={airportId}
        history={history}
        header={
          <HistoryFilters
            airportId={airportId}
            filters={filters}
            currentTime={currentTime}
            onChange={setFilters}
          />
        }
        emptyState={
          <EmptyHistory
            isFiltered={Object.values(query).some(Boolean)}
            onClearFilters={() => setFilters(CLEARED_HISTORY_FILTERS)}
          />
        }
      />
    </Screen>
  );
}
