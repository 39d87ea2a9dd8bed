import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { Dialog } from '@components/organisms/Dialog';
import { useAdapters } from '@context/AdaptersContext';
import { useRuntime } from '@context/RuntimeContext';
import { useAirportUser } from '@hooks/useAirportUser';
import { useCommand } from '@hooks/useCommand';
import { useFormat } from '@hooks/useFormat';
import { useQueue } from '@hooks/useQueue';
import { useStyles } from '@hooks/useStyles';
import { useSyncStatus } from '@hooks/useSyncStatus';

import { createHandoverSections, formatHandoverText } from './handover';

function createStyles({ colors, spacing }) {
  return {
    section: { gap: spacing.xs, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  };
}

function HandoverSection({ heading, lines }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <Text role="heading" variant="subtitle" weight="bold" color="primary">
        {heading}
      </Text>
      {lines.map((line, index) => (
        <Text key={index}>{line}</Text>
      ))}
    </View>
  );
}

/** Shows the handover text as it will be shared. */
export function HandoverDialog({ airport, assessment, summary, onClose }) {
  const { t } = useTranslation('shiftSummary');
  const { shareText } = useAdapters();
  const format = useFormat();
  const time = useRuntime().clock.getTime();
  const userName = useAirportUser(airport.id)?.displayName;
  const { pendingCount, failedCount } = useSyncStatus();
  const { otherUsers } = useQueue();
  const sections = createHandoverSections(
    { t, format },
    { airport, assessment, summary, time, userName, pendingCount, failedCount, otherUsers },
  );
  const title = t('handover.title');
  const share = useCommand(() => shareText({ title, text: formatHandoverText(title, sections) }));

  const actions = [
    { icon: 'share-variant-outline', label: t('handover.share'), onPress: share.run },
    { label: t('common:done'), variant: 'text', size: 'compact', onPress: onClose },
  ];
  return (
    <Dialog title={title} actions={actions} onDismiss={onClose}>
      {share.error && <Notice tone="danger" message={t('common:unexpectedError')} />}
      {sections.map((section) => (
        <HandoverSection key={section.heading} {...section} />
      ))}
    </Dialog>
  );
}
