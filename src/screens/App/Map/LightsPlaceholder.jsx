import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { EmptyState } from '@components/molecules/EmptyState';
import { ErrorState } from '@components/molecules/ErrorState';
import { LoadingState } from '@components/molecules/LoadingState';
import { useRuntime } from '@context/RuntimeContext';
import { DownloadProgress } from '@screens/App/Airports/DownloadProgress';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  download: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  icon: { alignSelf: 'center' },
});

function FirstDownload({ download }) {
  const { t } = useTranslation('map');
  return (
    <View style={styles.download}>
      <Icon name="cloud-download-outline" size={56} color="primary" style={styles.icon} />
      <Text role="heading" variant="title" weight="bold" align="center">
        {t('download.title')}
      </Text>
      <DownloadProgress {...download} />
      <Text color="textSecondary" align="center">
        {t('download.hint')}
      </Text>
    </View>
  );
}

/** Explains why `airport` has no lights to show. `status` and `error` come from `useLights`. */
export function LightsPlaceholder({ airport, status, error }) {
  const { t } = useTranslation('map');
  const { airports } = useRuntime();
  const refreshAirport = () => airports.refreshAirport(airport.id);

  if (status === 'error')
    return <ErrorState title={t('errorTitle')} error={error} onRetry={refreshAirport} />;
  if (status === 'loading') {
    return airport.download ? (
      <FirstDownload download={airport.download} />
    ) : (
      <LoadingState message={t('loading')} />
    );
  }
  return (
    <EmptyState
      icon="lightbulb-off-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), icon: 'refresh', onPress: refreshAirport }}
    />
  );
}
