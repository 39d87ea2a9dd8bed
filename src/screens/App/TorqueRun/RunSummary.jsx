import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Card } from '@components/atoms/Card';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { DetailSection } from '@components/molecules/DetailSection';
import { Notice } from '@components/molecules/Notice';
import { SectionHeading } from '@components/molecules/SectionHeading';
import { useFormat } from '@hooks/useFormat';
import { useTapGuard } from '@hooks/useTapGuard';
import { Screen } from '@screens/Screen';
import { spacing } from '@themes/tokens';

import { describeScope } from './describeScope';
import { RunLightList, STATUS_APPEARANCES } from './RunLightList';
import { useRunCommands } from './useRunCommands';

const COUNTED_STATUSES = ['done', 'out_of_range', 'skipped'];
const FOLLOW_UP_STATUSES = ['out_of_range', 'partial', 'skipped', 'refused'];

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  tile: { flexGrow: 1, gap: 0 },
});

function CountTile({ status, count }) {
  const { t } = useTranslation('torqueRun');
  const figure = useFormat().formatNumber(count);
  const label = t(`status.${status}`);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      stripeTone={STATUS_APPEARANCES[status].tone}
      style={styles.tile}
    >
      <Text variant="headline" weight="bold">
        {figure}
      </Text>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

function SummaryHeader({ run: { counts, startedAt, state }, followUpCount }) {
  const { t } = useTranslation('torqueRun');
  const { formatDayAndTime, formatNumber } = useFormat();
  const dueCount = followUpCount + counts.pending;
  const rows = [
    { icon: 'clock-outline', label: t('summary.started'), value: formatDayAndTime(startedAt) },
    { icon: 'wrench-outline', label: t('wrench.id'), value: state.wrench.wrenchId },
    counts.partial > 0 && { icon: 'nut', label: t('status.partial'), value: formatNumber(counts.partial) },
    counts.dropped > 0 && {
      icon: 'account-multiple-outline',
      label: t('summary.dropped'),
      value: formatNumber(counts.dropped),
    },
    counts.pending > 0 && { icon: 'walk', label: t('summary.pending'), value: formatNumber(counts.pending) },
  ];
  return (
    <View style={styles.header}>
      {dueCount === 0 ? (
        <Notice tone="success" title={t('summary.complete')} />
      ) : (
        <Notice title={t('summary.incomplete', { count: dueCount })} />
      )}
      <Row isSpread>
        {COUNTED_STATUSES.map((status) => (
          <CountTile key={status} status={status} count={counts[status]} />
        ))}
      </Row>
      <DetailSection icon="wrench" title={t('summary.details')} rows={rows.filter(Boolean)} />
      {followUpCount > 0 && <SectionHeading icon="alert-outline" title={t('summary.followUp')} />}
    </View>
  );
}

/** `onFinish` receives the run's commands. Until then the run can go on, from any listed light too. */
export function RunSummary({ run, onFinish }) {
  const { t } = useTranslation('torqueRun');
  const { runCommand, canUndo } = useRunCommands(run);
  const isGuarded = useTapGuard('summary');
  const indexes = [...run.statuses.keys()].filter((index) =>
    FOLLOW_UP_STATUSES.includes(run.statuses[index]),
  );
  const buttons = [
    canUndo && {
      variant: 'outline',
      icon: 'undo',
      label: t('summary.undo'),
      callback: (commands) => commands.undoStep(),
    },
    run.counts.pending > 0 && {
      variant: 'outline',
      icon: 'arrow-right',
      label: t('summary.continue'),
      callback: (commands) => commands.continueRun(),
    },
    { icon: 'check', label: t('summary.finish'), callback: onFinish },
  ];
  const footer = buttons
    .filter(Boolean)
    .map(({ callback, ...button }) => (
      <Button key={button.icon} disabled={isGuarded} onPress={() => runCommand(callback)} {...button} />
    ));

  function returnToLight(index) {
    if (!isGuarded) runCommand((commands) => commands.goToIndex(index));
  }

  return (
    <Screen
      title={t('summary.title')}
      subtitle={describeScope(t, run.setup.scope)}
      navigationIcon="close"
      isScrollable={false}
      footer={footer}
    >
      <RunLightList
        run={run}
        indexes={indexes}
        onSelect={returnToLight}
        ListHeaderComponent={<SummaryHeader run={run} followUpCount={indexes.length} />}
      />
    </Screen>
  );
}
