import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipLabel } from '@components/atoms/Chip';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { Notice } from '@components/molecules/Notice';
import { Dialog } from '@components/organisms/Dialog';
import { useErrorMessage } from '@hooks/useErrorMessage';
import { useFormat } from '@hooks/useFormat';
import { useTapGuard } from '@hooks/useTapGuard';
import { describeLight } from '@i18n/describeLight';
import { joinParts } from '@i18n/joinParts';
import { spacing } from '@themes/tokens';

import { useLampOutReport } from './useLampOutReport';

// More would push the buttons off a small screen; zooming in narrows the choice.
const MAX_CANDIDATE_COUNT = 4;

const styles = StyleSheet.create({
  candidates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  candidate: { flexGrow: 1, maxWidth: '100%' },
});

function CandidateChoice({ candidates, selectedLight, onSelect }) {
  const { t } = useTranslation('round');
  return (
    <>
      <Text variant="label" color="textSecondary">
        {t('map.severalLights')}
      </Text>
      <View role="radiogroup" aria-label={t('lights:light')} style={styles.candidates}>
        {candidates.slice(0, MAX_CANDIDATE_COUNT).map((light) => (
          <Touchable
            key={light.id}
            role="radio"
            aria-label={light.code}
            aria-checked={light === selectedLight}
            onPress={() => onSelect(light)}
            style={styles.candidate}
          >
            <ChipLabel label={light.code} isSelected={light === selectedLight} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

/** Confirms which of `candidates` (nearest to the tap first) has its lamp out, and adds it to the round. */
export function LampOutDialog({ candidates, roundId, roundFaults, onOtherFault, onClose }) {
  const { t } = useTranslation('round');
  const { formatDayAndTime } = useFormat();
  const getErrorMessage = useErrorMessage();
  const [light, setLight] = useState(candidates[0]);
  const { knownFault, report } = useLampOutReport({ light, roundId, onReported: onClose });
  const isGuarded = useTapGuard(roundId);
  const isInRound = roundFaults.some(({ id }) => id === knownFault?.id);

  const actions = [
    !isInRound && {
      icon: 'lightbulb-off',
      label: t(knownFault ? 'map.stillOut' : 'map.confirmLampOut'),
      disabled: isGuarded,
      isBusy: report.isRunning,
      onPress: report.run,
    },
    { label: t('otherFault'), variant: 'outline', size: 'compact', onPress: () => onOtherFault(light) },
    { label: t('common:cancel'), variant: 'text', size: 'compact', onPress: onClose },
  ];

  return (
    <Dialog
      title={light.code}
      message={describeLight(t, light)}
      actions={actions.filter(Boolean)}
      onDismiss={onClose}
    >
      {candidates.length > 1 && (
        <CandidateChoice candidates={candidates} selectedLight={light} onSelect={setLight} />
      )}
      {knownFault && (
        <Notice
          title={t(isInRound ? 'map.alreadyInRound' : 'map.alreadyReported')}
          message={joinParts(formatDayAndTime(knownFault.reportedAt), knownFault.reportedByName)}
        />
      )}
      {report.error && <Notice tone="danger" message={getErrorMessage(report.error)} />}
    </Dialog>
  );
}
