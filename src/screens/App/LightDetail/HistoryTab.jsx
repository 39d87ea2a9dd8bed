import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@components/molecules/EmptyState';
import { ErrorState } from '@components/molecules/ErrorState';
import { LoadingState } from '@components/molecules/LoadingState';
import { Notice } from '@components/molecules/Notice';
import { HistoryEntry } from '@components/organisms/HistoryEntry';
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

export function HistoryTab({ history }) {
  const { entries, hasMore, loadMore } = history;
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => `${entry.kind}:${entry.id}`}
      renderItem={({ item, index }) => <HistoryEntry entry={item} isLast={index === entries.length - 1} />}
      onEndReached={hasMore ? loadMore : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={<HistoryStatus history={history} />}
      contentContainerStyle={styles.content}
    />
  );
}
