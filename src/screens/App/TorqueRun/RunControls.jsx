import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Row } from '@components/atoms/Row';
import { useRuntime } from '@context/RuntimeContext';
import { getStopReason } from '@domain/torqueRun/stops';
import { usePeriodicRender } from '@hooks/usePeriodicRender';
import { useTapGuard } from '@hooks/useTapGuard';

import { ConfirmButton } from './ConfirmButton';
import { PaceLine } from './PaceLine';
import { RunStop } from './RunStop';

const IDLE_CHECK_INTERVAL_MS = 30_000;

const styles = StyleSheet.create({ row: { alignItems: 'stretch' }, button: { flexGrow: 1, flexShrink: 1 } });

export function RunControls({ run, canUndo, runCommand, openValueForm }) {
  const { t } = useTranslation('torqueRun');
  const navigation = useNavigation();
  const { airportId, currentIndex } = run;
  const { setting } = run.state;
  const light = run.route[currentIndex];
  const stopReason = getStopReason(run, useRuntime().clock.getTime());
  usePeriodicRender(IDLE_CHECK_INTERVAL_MS);
  const isGuarded = useTapGuard(`${currentIndex}/${stopReason}`);

  const buttons = [
    {
      label: t('undo'),
      icon: 'undo',
      disabled: !canUndo || isGuarded,
      onPress: () => runCommand((commands) => commands.undoStep()),
    },
    {
      label: t('skip'),
      icon: 'skip-next-outline',
      disabled: isGuarded,
      onPress: () => runCommand((commands) => commands.skipLight()),
    },
    {
      label: t('otherValue'),
      icon: 'pencil-outline',
      disabled: stopReason === 'removed' || stopReason === 'idle',
      onPress: () => openValueForm('record'),
    },
    {
      label: t('reportFault'),
      icon: 'alert-outline',
      variant: 'dangerOutline',
      disabled: stopReason === 'removed',
      onPress: () => navigation.navigate('FaultForm', { airportId, lightId: light.id }),
    },
  ];

  return (
    <>
      {stopReason ? (
        <RunStop
          run={run}
          reason={stopReason}
          disabled={isGuarded}
          runCommand={runCommand}
          onSetWrench={() => openValueForm('setting')}
        />
      ) : (
        <ConfirmButton
          light={light}
          setting={setting}
          disabled={isGuarded}
          onPress={() => runCommand((commands) => commands.recordTorque(setting))}
        />
      )}
      <Row style={styles.row}>
        {buttons.map((button) => (
          <Button key={button.icon} variant="outline" size="stacked" style={styles.button} {...button} />
        ))}
      </Row>
      <PaceLine steps={run.steps} pendingCount={run.counts.pending} />
    </>
  );
}
