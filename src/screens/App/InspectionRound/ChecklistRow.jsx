import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { StatusPill } from '@components/atoms/StatusPill';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useTapGuard } from '@hooks/useTapGuard';
import { describeChecklistRow, getSystemLabel } from '@i18n/describeRound';
import { joinParts } from '@i18n/joinParts';
import { sizes, spacing } from '@themes/tokens';

import { useRoundTimeFormat } from './useRoundTimeFormat';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  content: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});

function getPill(t, { isChecked, isEditable, faultCount }) {
  if (!isChecked && !isEditable) return { tone: 'warning', label: t('notChecked') };
  if (faultCount > 0) return { tone: 'danger', icon: 'alert', label: t('faultCount', { count: faultCount }) };
  return isChecked ? { tone: 'success', label: t('checked') } : null;
}

function getIconName({ isChecked, isEditable }) {
  if (isEditable) return isChecked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return isChecked ? 'check' : 'minus';
}

function GuardedCheckbox({ contentKey, ...touchableProps }) {
  return <Touchable role="checkbox" disabled={useTapGuard(contentKey)} {...touchableProps} />;
}

/**
 * A checkbox with `onToggle`, and otherwise the record of one. `showsHeading` is for use outside the list.
 * `isCovered` is true under a dialog, whose closing tap must not reach the checkbox.
 */
export function ChecklistRow({
  row,
  faultCount,
  showsHeading = false,
  finishedAt,
  isCovered,
  onToggle,
  style,
}) {
  const { t } = useTranslation('round');
  const formatTime = useRoundTimeFormat(finishedAt);
  const { heading, title } = describeChecklistRow(t, row);
  const runway = row.kind === 'runway' && heading;
  const systems =
    row.kind === 'taxiway' &&
    row.items.map(({ lightingSystem }) => getSystemLabel(t, lightingSystem)).join(', ');
  const state = { isChecked: row.checkedAt !== null, isEditable: Boolean(onToggle), faultCount };
  const pill = getPill(t, state);

  const content = (
    <>
      <Icon
        name={getIconName(state)}
        size={state.isEditable ? 32 : 24}
        color={state.isChecked ? 'success' : 'outline'}
      />
      <Row isSpread style={styles.content}>
        <View style={styles.titles}>
          <Text weight="bold">{title}</Text>
          <Text variant="label" color="textSecondary">
            {joinParts(
              showsHeading && row.kind !== 'taxiway' && heading,
              systems,
              t('lights:count', { count: row.lightCount }),
              row.checkedAt && formatTime(row.checkedAt),
            )}
          </Text>
        </View>
        {pill && <StatusPill {...pill} />}
      </Row>
    </>
  );

  if (!onToggle)
    return (
      <View accessible style={[styles.row, style]}>
        {content}
      </View>
    );
  return (
    <GuardedCheckbox
      contentKey={`${row.key}/${state.isChecked}/${isCovered}`}
      aria-label={joinParts(title, runway)}
      aria-checked={state.isChecked}
      accessibilityHint={pill?.label}
      onPress={() => onToggle(row)}
      style={[styles.row, style]}
    >
      {content}
    </GuardedCheckbox>
  );
}
