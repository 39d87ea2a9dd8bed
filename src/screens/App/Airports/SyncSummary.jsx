import { useTranslation } from 'react-i18next';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { StatusPill } from '@components/atoms/StatusPill';
import { Text } from '@components/atoms/Text';
import { useFormat } from '@hooks/useFormat';
import { usePeriodicRender } from '@hooks/usePeriodicRender';
import { useStyles } from '@hooks/useStyles';
import { getFaultStatusPill } from '@i18n/describeFault';

const ELAPSED_TIME_REFRESH_INTERVAL_MS = 60_000;

function createStyles({ colors, spacing }) {
  return {
    summary: {
      rowGap: spacing.xs,
      paddingTop: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    shrinkable: { flexShrink: 1 },
  };
}

/** The airport's last sync time and its unresolved fault counts. */
export function SyncSummary({ airport: { lastSyncAt, openFaultCount, inProgressFaultCount, error } }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('airports');
  const { formatElapsed } = useFormat();
  usePeriodicRender(ELAPSED_TIME_REFRESH_INTERVAL_MS);
  const isSynced = lastSyncAt !== null && !error;

  return (
    <Row isSpread style={styles.summary}>
      <Row style={styles.shrinkable}>
        <Icon
          name={isSynced ? 'cloud-check-outline' : 'cloud-off-outline'}
          size={20}
          color={isSynced ? 'success' : 'textSecondary'}
        />
        <Text color="textSecondary" style={styles.shrinkable}>
          {lastSyncAt ? t('synced', { elapsed: formatElapsed(lastSyncAt) }) : t('neverSynced')}
        </Text>
      </Row>
      {openFaultCount !== null && (
        <Row isSpread style={styles.shrinkable}>
          <StatusPill
            {...getFaultStatusPill(t, openFaultCount > 0 ? 'open' : 'resolved')}
            label={t('openFaultCount', { count: openFaultCount })}
          />
          {inProgressFaultCount > 0 && (
            <StatusPill
              {...getFaultStatusPill(t, 'in_progress')}
              label={t('inProgressFaultCount', { count: inProgressFaultCount })}
            />
          )}
        </Row>
      )}
    </Row>
  );
}
