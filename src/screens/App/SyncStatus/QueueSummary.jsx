import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { EmptyState } from '@components/molecules/EmptyState';
import { Notice } from '@components/molecules/Notice';
import { useRuntime } from '@context/RuntimeContext';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { usePeriodicRender } from '@hooks/usePeriodicRender';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { ExpiredSessionNotice } from '@screens/Auth/ExpiredSessionNotice';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  errorText: { flex: 1, paddingLeft: spacing.xxs },
});

function RetryCountdown({ nextRetryAt }) {
  const { t } = useTranslation('syncStatus');
  const { clock } = useRuntime();
  usePeriodicRender(1000);
  const seconds = Math.max(1, Math.ceil((Date.parse(nextRetryAt) - clock.getTime()) / 1000));
  return seconds > 60
    ? t('nextTryMinutes', { count: Math.ceil(seconds / 60) })
    : t('nextTrySeconds', { count: seconds });
}

function LastError({ error, nextRetryAt }) {
  const { t } = useTranslation('syncStatus');
  const getErrorMessage = useErrorMessage();
  const isFocused = useIsFocused();
  return (
    <Row>
      <Icon name="sync-alert" color="textSecondary" />
      <View style={styles.errorText}>
        <Text weight="medium">{t('lastError', { message: getErrorMessage(error) })}</Text>
        <Text variant="label" color="textSecondary">
          {nextRetryAt && isFocused ? <RetryCountdown nextRetryAt={nextRetryAt} /> : t('workIsSaved')}
        </Text>
      </View>
    </Row>
  );
}

/** The state of the queue as a whole: last error, expired sessions, unreadable records, or empty. */
export function QueueSummary({ queue: { records, conflicts, corruptCount, signInServerUrls } }) {
  const { t } = useTranslation('syncStatus');
  const { lastError, nextRetryAt } = useSyncStatus();
  return (
    <View style={styles.summary}>
      {lastError && lastError.code !== 'record_unreadable' && (
        <LastError error={lastError} nextRetryAt={nextRetryAt} />
      )}
      {signInServerUrls.map((serverUrl) => (
        <ExpiredSessionNotice key={serverUrl} serverUrl={serverUrl} />
      ))}
      {corruptCount > 0 && <Notice tone="danger" message={t('errors:record_unreadable')} />}
      {records.length + conflicts.length + corruptCount === 0 && (
        <EmptyState icon="cloud-check-outline" title={t('empty.title')} message={t('empty.message')} />
      )}
    </View>
  );
}
