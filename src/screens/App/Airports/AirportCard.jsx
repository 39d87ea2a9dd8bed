import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { StatusPill } from '@components/atoms/StatusPill';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { Notice } from '@components/molecules/Notice';
import { useRuntime } from '@context/RuntimeContext';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useSession } from '@hooks/useSession';
import { useStyles } from '@hooks/useStyles';
import { joinParts } from '@i18n/joinParts';
import { ExpiredSessionNotice } from '@screens/Auth/ExpiredSessionNotice';
import { isUnreachableError } from '@services/AppError';

import { AirportPicture } from './AirportPicture';
import { DownloadProgress } from './DownloadProgress';
import { SyncSummary } from './SyncSummary';

function createStyles({ spacing }) {
  return {
    card: { gap: 0, padding: 0 },
    body: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    titles: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
    downloadStatus: { alignSelf: 'flex-start' },
    footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  };
}

function AirportHeading({ airport }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('airports');
  const { name, icao, lightCount, download, error } = airport;
  return (
    <Row isSpread>
      <View style={styles.titles}>
        <Text variant="subtitle" weight="bold">
          {name}
        </Text>
        <Text color="textSecondary">
          {joinParts(icao, download ? t('download.first') : t('lights:count', { count: lightCount }))}
        </Text>
      </View>
      {download ? (
        <View style={styles.downloadStatus}>
          <StatusPill
            tone={error ? 'neutral' : 'warning'}
            label={t(error ? 'download.stopped' : 'download.running')}
          />
        </View>
      ) : (
        <Icon name="chevron-right" color="textSecondary" />
      )}
    </Row>
  );
}

function SyncError({ airport }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('airports');
  const runtime = useRuntime();
  const getErrorMessage = useErrorMessage();
  const refresh = useCommand(() => runtime.airports.refreshAirport(airport.id));
  return (
    <View style={styles.footer}>
      <Notice tone="danger" message={getErrorMessage(airport.error)} />
      <Button
        variant="outline"
        size="compact"
        icon="refresh"
        label={t('common:retry')}
        aria-label={t('download.retryLabel', { name: airport.name })}
        isBusy={refresh.isRunning}
        onPress={refresh.run}
      />
    </View>
  );
}

export function AirportCard({ airport, onPress, onRemove }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('airports');
  const isSessionExpired = useSession(airport.systemUrl).status === 'expired';
  // A downloaded airport works offline, and the banner already reports the missing connection.
  const isErrorShown = airport.error && (airport.download || !isUnreachableError(airport.error));
  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint={t('openHint')} onPress={onPress}>
        <AirportPicture airportId={airport.id} points={airport.samplePoints} />
        <View style={styles.body}>
          <AirportHeading airport={airport} />
          {airport.download ? <DownloadProgress {...airport.download} /> : <SyncSummary airport={airport} />}
        </View>
      </Touchable>
      {isErrorShown && !isSessionExpired && <SyncError airport={airport} />}
      {isSessionExpired && (
        <View style={styles.footer}>
          <ExpiredSessionNotice serverUrl={airport.systemUrl} />
        </View>
      )}
      {onRemove && (
        <View style={styles.footer}>
          <Button
            variant="dangerOutline"
            size="compact"
            icon="trash-can-outline"
            label={t('remove.button')}
            aria-label={t('remove.label', { name: airport.name })}
            onPress={onRemove}
          />
        </View>
      )}
    </Card>
  );
}
