import { useTranslation } from 'react-i18next';

import { Button } from '@components/atoms/Button';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { SectionHeading } from '@components/molecules/SectionHeading';
import { useRuntime } from '@context/RuntimeContext';
import { createChecklist } from '@domain/inspectionRound/checklist';
import { selectCovered, SURFACE_KINDS } from '@domain/inspectionRound/coverage';
import { useCommand } from '@hooks/useCommand';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useInspectionRounds } from '@hooks/useInspectionRounds';
import { getSystemLabel } from '@i18n/describeRound';
import { joinParts } from '@i18n/joinParts';
import { Screen } from '@screens/Screen';

import { ChipCard } from './ChipCard';
import { RoundCard } from './RoundCard';
import { useCoverageChoice } from './useCoverageChoice';
import { ROUND_KIND } from './useRound';

const EARLIER_ROUND_COUNT = 7;

function describeChoice(t, { systems, coverage }) {
  if (systems.length === 0) return t('setup.nothingChosen');
  if (coverage.length === 0) return t('setup.noSystem');
  const lightCount = coverage.reduce((sum, item) => sum + item.lightCount, 0);
  return joinParts(
    t('setup.checkCount', { count: createChecklist(coverage).length }),
    t('lights:count', { count: lightCount }),
  );
}

function CoverageCards({ choice }) {
  const { t } = useTranslation('round');
  const listOptions = (kind) =>
    choice.surfaces
      .filter((surface) => surface.kind === kind)
      .map(({ id, name }) => ({ value: id, label: name ?? t('setup.restOfAirfield') }));
  return (
    <>
      {choice.items.every((item) => item.surfaceDesignator === null) && (
        <Notice message={t('setup.noDesignators')} />
      )}
      {SURFACE_KINDS.map((kind) => (
        <ChipCard
          key={kind}
          title={t(`surfaceKind.${kind}`)}
          options={listOptions(kind)}
          values={choice.surfaceIds}
          onChange={choice.setSurfaceIds}
        />
      ))}
      <ChipCard
        title={t('setup.systems')}
        options={choice.systems.map((value) => ({ value, label: getSystemLabel(t, value) }))}
        values={choice.selectedSystems}
        onChange={choice.setSelectedSystems}
      />
    </>
  );
}

/** Shows what the previous shift left, and starts a round of the chosen surfaces and systems. */
export function RoundSetup({ airport, lights }) {
  const { t } = useTranslation('round');
  const { progress } = useRuntime();
  const getErrorMessage = useErrorMessage();
  const choice = useCoverageChoice(lights);
  const [lastRound, ...earlierRounds] = useInspectionRounds(airport.id);
  const lastCoverage = selectCovered(choice.items, lastRound?.coverage ?? []);

  const start = useCommand((coverage) =>
    progress.startProgress({
      kind: ROUND_KIND,
      airportId: airport.id,
      setup: { coverage },
      state: { checkTimesByRowKey: {}, note: '' },
    }),
  );

  const footer = (
    <>
      {start.error && <Notice tone="danger" message={getErrorMessage(start.error)} />}
      <Text variant="label" color="textSecondary" align="center" aria-live="polite">
        {describeChoice(t, choice)}
      </Text>
      <Button
        icon="play"
        label={t('setup.start')}
        disabled={choice.coverage.length === 0}
        onPress={() => start.run(choice.coverage)}
      />
    </>
  );

  return (
    <Screen title={t('title')} subtitle={airport.name} navigationIcon="close" footer={footer}>
      {lastRound && <RoundCard round={lastRound} title={t('setup.lastRound')} />}
      {lastCoverage.length > 0 && (
        <Button
          variant="outline"
          size="compact"
          icon="repeat"
          label={t('setup.repeat')}
          onPress={() => start.run(lastCoverage)}
        />
      )}
      <CoverageCards choice={choice} />
      {earlierRounds.length > 0 && <SectionHeading icon="history" title={t('setup.earlierRounds')} />}
      {earlierRounds.slice(0, EARLIER_ROUND_COUNT).map((round) => (
        <RoundCard key={round.id} round={round} />
      ))}
    </Screen>
  );
}
