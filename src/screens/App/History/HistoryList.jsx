import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@components/molecules/ErrorState';
import { LoadingState } from '@components/molecules/LoadingState';
import { Notice } from '@components/molecules/Notice';
import { HistoryEntry } from '@components/organisms/HistoryEntry';
import { createHistoryRows } from '@domain/historyRows';
import { useOpenRound } from '@hooks/useOpenRound';
import { useVoidAction } from '@screens/App/Voids/useVoidAction';
import { spacing } from '@themes/tokens';

import { DayHeading } from './DayHeading';

const styles = StyleSheet.create({
  entry: { paddingHorizontal: spacing.md },
  message: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
});

function ListStatus({ history, emptyState }) {
  const { t } = useTranslation('airportHistory');
  if (history.status === 'loading') return <LoadingState message={t('loading')} />;
  if (history.status === 'error') {
    return <ErrorState title={t('errorTitle')} error={history.error} onRetry={history.reload} />;
  }
  return history.status === 'ready' && history.entries.length === 0 ? emptyState : null;
}

function useOpenEntry(airportId) {
  const navigation = useNavigation();
  const openRound = useOpenRound();
  return ({ kind, lightId, userName, occurredAt, record }) => {
    if (kind === 'inspection_round') {
      openRound({ ...record, userName, occurredAt });
    } else if (kind === 'fault_event') {
      navigation.navigate('FaultDetail', { airportId, faultId: record.faultId });
    } else {
      navigation.navigate('LightDetail', { airportId, lightId });
    }
  };
}

function EntryRow({ airportId, entry, isLast }) {
  const openEntry = useOpenEntry(airportId);
  const voidAction = useVoidAction(airportId, entry);
  return (
    <View style={styles.entry}>
      <HistoryEntry
        airportId={airportId}
        entry={entry}
        isLast={isLast}
        showsLightCode
        secondaryAction={voidAction}
        onPress={() => openEntry(entry)}
      />
    </View>
  );
}

/** The entries under sticky day headings. `header` scrolls with them. */
export function HistoryList({ airportId, history, header, emptyState }) {
  const { t } = useTranslation('airportHistory');
  const { entries, hasMore, status } = history;
  const rows = useMemo(() => createHistoryRows(entries, { hasMore }), [entries, hasMore]);
  const dayIndices = useMemo(() => rows.flatMap((row, index) => (row.type === 'day' ? [index] : [])), [rows]);
  const isOffline = status === 'offline';

  function renderRow({ item: row }) {
    if (row.type === 'entry') return <EntryRow airportId={airportId} entry={row.entry} isLast={row.isLast} />;
    return <DayHeading day={row.day} entryCount={row.entryCount} isPartial={row.isPartial || isOffline} />;
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      stickyHeaderIndices={dayIndices}
      onEndReached={hasMore ? history.loadMore : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          {header}
          {isOffline && (
            <Notice
              tone="neutral"
              icon="cloud-off-outline"
              title={t('offlineTitle')}
              message={t('offlineMessage')}
              style={styles.message}
            />
          )}
        </>
      }
      ListFooterComponent={<ListStatus history={history} emptyState={emptyState} />}
      ListFooterComponentStyle={styles.message}
    />
  );
}
