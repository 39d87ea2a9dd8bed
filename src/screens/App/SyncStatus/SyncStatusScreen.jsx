import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { useRuntime } from '@context/RuntimeContext';
import { useCommand } from '@hooks/useCommand';
import { useFormat } from '@hooks/useFormat';
import { useQueue } from '@hooks/useQueue';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { Screen } from '@screens/Screen';
import { isPending } from '@stores/queueStore';
import { spacing } from '@themes/tokens';

import { ConflictCard } from './ConflictCard';
import { FailedRecordCard } from './FailedRecordCard';
import { OtherUserCard } from './OtherUserCard';
import { PendingRecordCard } from './PendingRecordCard';
import { QueueSummary } from './QueueSummary';

const styles = StyleSheet.create({ list: { gap: spacing.sm, padding: spacing.md } });

function createSections(t, { records, conflicts, otherUsers }) {
  const createItems = (Card, entries) =>
    entries.map((record) => ({ key: record.id, Card, props: { record } }));
  const itemsByTitleKey = {
    needsAttention: [
      ...createItems(
        FailedRecordCard,
        records.filter((record) => !isPending(record)),
      ),
      ...createItems(ConflictCard, conflicts).map((item) => ({ ...item, key: `conflict/${item.key}` })),
    ],
    waiting: createItems(PendingRecordCard, records.filter(isPending)),
    otherUsers: otherUsers.map((user) => ({ key: user.userId, Card: OtherUserCard, props: user })),
  };
  return Object.entries(itemsByTitleKey)
    .filter(([, data]) => data.length > 0)
    .map(([key, data]) => ({ key, data, title: t(key, { count: data.length }) }));
}

function renderItem({ item: { Card, props } }) {
  return <Card {...props} />;
}

function renderSectionHeader({ section }) {
  return (
    <Text role="heading" weight="bold">
      {section.title}
    </Text>
  );
}

/** Shown from the drawer, and stacked above an airport from its toolbar. */
export function SyncStatusScreen({ navigation }) {
  const { t } = useTranslation('syncStatus');
  const { sync } = useRuntime();
  const { formatDayAndTime } = useFormat();
  const { lastSyncAt } = useSyncStatus();
  const queue = useQueue();
  const syncNow = useCommand(() => sync.syncNow());

  return (
    <Screen
      title={t('navigation:syncStatus')}
      subtitle={lastSyncAt && t('lastSynced', { time: formatDayAndTime(lastSyncAt) })}
      navigationIcon={navigation.getState().type === 'drawer' ? 'menu' : 'back'}
      isScrollable={false}
      footer={<Button icon="sync" label={t('syncNow')} isBusy={syncNow.isRunning} onPress={syncNow.run} />}
    >
      <SectionList
        sections={createSections(t, queue)}
        renderItem={renderItem}
        renderSectionHeader={renderSectionHeader}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={<QueueSummary queue={queue} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
