import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@components/molecules/EmptyState';
import { ErrorState } from '@components/molecules/ErrorState';
import { LoadingState } from '@components/molecules/LoadingState';
import { Notice } from '@components/molecules/Notice';
import { HistoryEntry } from '@components/organisms/HistoryEntry';
import { hasRecordEditor, openRecordEditor } from '@screens/App/Records/openRecordEditor';
import { useVoidAction } from '@screens/App/Voids/useVoidAction';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({ content: { padding: spacing.md } });

function HistoryStatus({ history }) {
  const { t } = useTranslation('lightDetail', { keyPrefix: 'history' });
  if (history.status === 'loading') return <LoadingState message={t('loading')} />;
  if (history.status === 'offline')
    return <Notice tone="neutral" icon="cloud-off-outline" message={t('offline')} />;
  if (history.status === 'error') {
    return <ErrorState title={t('errorTitle')} error={history.error} onRetry={history.reload} />;
  }
  if (history.entries.length > 0) return null;
  return <EmptyState icon="history" title={t('emptyTitle')} message={t('emptyMessage')} />;
}

/** A fault's report appears in the history as an event, and in the upload queue as a fault. */
function getQueueReference({ id, kind, lightId, record }, airportId) {
  const isReport = kind === 'fault_event' && record.type === 'reported';
  return { airportId, lightId, ...(isReport ? { id: record.faultId, kind: 'fault' } : { id, kind }) };
}

function LightHistoryEntry({ airportId, entry, isLast }) {
  const { t } = useTranslation('lightDetail');
  const navigation = useNavigation();
  const openFault = () => navigation.navigate('FaultDetail', { airportId, faultId: entry.record.faultId });
  const reference = getQueueReference(entry, airportId);
  const voidAction = useVoidAction(airportId, entry);
  const editAction = {
    icon: 'pencil-outline',
    label: t('history.edit'),
    onPress: () => openRecordEditor(navigation, reference),
  };
  return (
    <HistoryEntry
      airportId={airportId}
      entry={entry}
      isLast={isLast}
      action={entry.isEditable && hasRecordEditor(reference) ? editAction : undefined}
      secondaryAction={voidAction}
      onPress={entry.kind === 'fault_event' && entry.syncState !== 'failed' ? openFault : undefined}
    />
  );
}

export function HistoryTab({ light, history }) {
  const { entries, hasMore, loadMore } = history;
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => `${entry.kind}:${entry.id}`}
      renderItem={({ item, index }) => (
        <LightHistoryEntry airportId={light.airportId} entry={item} isLast={index === entries.length - 1} />
      )}
      onEndReached={hasMore ? loadMore : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={<HistoryStatus history={history} />}
      contentContainerStyle={styles.content}
    />
  );
}
