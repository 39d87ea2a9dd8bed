import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { AGE_BANDS } from '@domain/faultBacklog';
import { useFormat } from '@hooks/useFormat';
import { useStyles } from '@hooks/useStyles';
import { describeFaultSeverity } from '@i18n/describeFault';
import { joinParts } from '@i18n/joinParts';
import { BAR_FONT_SCALE_LIMIT } from '@themes/tokens';

import { describeUnresolvedCounts } from './describeSummary';
import { SummaryTile } from './SummaryTile';

function createStyles({ colors, spacing }) {
  return {
    headerRow: { columnGap: 0, paddingVertical: spacing.xxs },
    row: { columnGap: 0, paddingVertical: spacing.xs, borderTopWidth: 1, borderTopColor: colors.divider },
    labelCell: { flex: 4 },
    countCell: { flex: 5, textAlign: 'right' },
  };
}

function Cell(textProps) {
  return <Text maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} {...textProps} />;
}

function getCountAppearance(severity, count) {
  if (count === 0) return { color: 'textSecondary' };
  return { weight: 'bold', color: severity === 'high' ? 'danger' : 'text' };
}

function BacklogTable({ rows }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('shiftSummary');
  const { formatNumber } = useFormat();
  return (
    <View>
      <Row style={styles.headerRow}>
        <Cell variant="label" color="textSecondary" style={styles.labelCell}>
          {t('faults.severity')}
        </Cell>
        {AGE_BANDS.map((band) => (
          <Cell key={band} variant="label" color="textSecondary" style={styles.countCell}>
            {t(`faults.age.${band}`)}
          </Cell>
        ))}
      </Row>
      {rows.map(({ severity, counts }) => (
        <Row key={severity} style={styles.row}>
          <Cell weight="medium" style={styles.labelCell}>
            {t(`records:fault.severityLevel.${severity}`)}
          </Cell>
          {counts.map((count, index) => (
            <Cell key={AGE_BANDS[index]} {...getCountAppearance(severity, count)} style={styles.countCell}>
              {formatNumber(count)}
            </Cell>
          ))}
        </Row>
      ))}
    </View>
  );
}

/** Reads the table's non-empty cells aloud, each with its row and column. */
function describeCells(t, rows) {
  return rows.flatMap(({ severity, counts }) =>
    counts.map(
      (count, index) =>
        count > 0 &&
        `${describeFaultSeverity(t, severity)}, ${t(`faults.age.${AGE_BANDS[index]}`)}: ${count}`,
    ),
  );
}

/** The unresolved faults by severity and age. */
export function BacklogTile({ summary: { backlog, faultsByStatus } }) {
  const { t } = useTranslation('shiftSummary');
  const navigation = useNavigation();
  const figure = useFormat().formatNumber(backlog.faults.length);
  const [title, unit] = [t('faults.title'), t('faults.unresolved')];
  const statusText = backlog.faults.length > 0 && describeUnresolvedCounts(t, faultsByStatus);
  const resolvedCount = faultsByStatus.resolved.length;
  const resolvedText = resolvedCount > 0 && t('faults.resolved', { count: resolvedCount });
  const label = joinParts(
    `${title}: ${figure} ${unit}`,
    statusText,
    ...describeCells(t, backlog.rows),
    resolvedText,
  );

  return (
    <SummaryTile
      aria-label={label}
      icon="alert-outline"
      title={title}
      figure={figure}
      unit={unit}
      onPress={() => navigation.navigate('Faults')}
    >
      {statusText && (
        <>
          <Text variant="label" color="textSecondary">
            {statusText}
          </Text>
          <BacklogTable rows={backlog.rows} />
        </>
      )}
      {resolvedText && (
        <Text variant="label" color="textSecondary">
          {resolvedText}
        </Text>
      )}
    </SummaryTile>
  );
}
