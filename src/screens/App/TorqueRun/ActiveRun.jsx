import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { ProgressBar } from '@components/atoms/ProgressBar';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { FocusMap } from '@components/organisms/LightMap/FocusMap';
import { useAdapters } from '@context/AdaptersContext';
import { getDistanceMetres } from '@domain/map/nearestLights';
import { createTorqueView } from '@domain/map/views';
import { useFormat } from '@hooks/useFormat';
import { getLightKind } from '@i18n/describeLight';
import { joinParts } from '@i18n/joinParts';
import { Screen } from '@screens/Screen';
import { radius, spacing } from '@themes/tokens';

import { CalibrationNotice } from './CalibrationNotice';
import { describeScope } from './describeScope';
import { RunControls } from './RunControls';
import { useRunCommands } from './useRunCommands';
import { WrenchSettingCard } from './WrenchSettingCard';

// On a shorter screen the map would push the light's code out of view.
const MIN_HEIGHT_FOR_MAP = 720;
const DISPLAY_CHARACTER_WIDTH = 27;

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  map: { flex: 1, minHeight: 96, borderRadius: radius.card, overflow: 'hidden' },
});

function RunProgress({ run: { route, counts }, number }) {
  const { t } = useTranslation('torqueRun');
  const total = route.length;
  return (
    <View style={styles.progress}>
      <Row isSpread>
        <Text variant="title" weight="bold">
          {t('position', { number, total })}
        </Text>
        <Text color="textSecondary">{t('tally', counts)}</Text>
      </Row>
      <ProgressBar label={t('title')} value={total - counts.pending} max={total} />
    </View>
  );
}

function RunMap({ run, lights, light, number }) {
  const [route] = useState(() => run.route.filter(Boolean));
  const view = useMemo(() => createTorqueView(run.setup.since), [run.setup.since]);
  return (
    <FocusMap
      airportId={run.airportId}
      lights={lights}
      route={route}
      light={light}
      label={String(number)}
      view={view}
      style={styles.map}
    />
  );
}

function LightHeading({ light, previousLight }) {
  const { t } = useTranslation('torqueRun');
  const { formatDistance } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const { code } = light;
  const fitsDisplaySize = code.length * DISPLAY_CHARACTER_WIDTH * fontScale < width;
  const distance = previousLight && formatDistance(getDistanceMetres(previousLight, light));
  return (
    <View>
      <Text
        role="heading"
        aria-live="polite"
        variant={fitsDisplaySize ? 'display' : 'headline'}
        weight="bold"
        align="center"
      >
        {code}
      </Text>
      <Text color="textSecondary" align="center">
        {joinParts(getLightKind(t, light), distance && t('distance', { distance }))}
      </Text>
    </View>
  );
}

export function ActiveRun({ run, lights }) {
  const { t } = useTranslation('torqueRun');
  const navigation = useNavigation();
  const { useKeepAwake } = useAdapters();
  const { height, fontScale } = useWindowDimensions();
  const { runCommand, canUndo } = useRunCommands(run);
  useKeepAwake();

  const { airportId, route, currentIndex, state } = run;
  const light = route[currentIndex];
  const number = state.isReversed ? route.length - currentIndex : currentIndex + 1;
  const previousStep = run.steps.findLast((step) => step.outcome && step.index !== currentIndex);
  const openValueForm = (purpose) => navigation.navigate('TorqueRunValue', { airportId, purpose });
  const actions = [
    {
      icon: 'format-list-checks',
      label: t('list.title'),
      onPress: () => navigation.navigate('TorqueRunLights', { airportId }),
    },
    {
      icon: 'flag-checkered',
      label: t('summary.open'),
      onPress: () => runCommand((commands) => commands.showSummary()),
    },
  ];
  const controls = (
    <RunControls run={run} canUndo={canUndo} runCommand={runCommand} openValueForm={openValueForm} />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={describeScope(t, run.setup.scope)}
      navigationIcon="close"
      actions={actions}
      footer={controls}
    >
      <RunProgress run={run} number={number} />
      {light && height / fontScale >= MIN_HEIGHT_FOR_MAP && (
        <RunMap run={run} lights={lights} light={light} number={number} />
      )}
      {light && <LightHeading light={light} previousLight={route[previousStep?.index]} />}
      {light && (
        <WrenchSettingCard
          light={light}
          setting={state.setting}
          wrenchId={state.wrench.wrenchId}
          onPress={() => openValueForm('setting')}
        />
      )}
      <CalibrationNotice dueDate={state.wrench.wrenchCalibrationDueDate} />
    </Screen>
  );
}
