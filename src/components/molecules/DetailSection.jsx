import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { StatusPill } from '@components/atoms/StatusPill';
import { Text } from '@components/atoms/Text';
import { useStyles } from '@hooks/useStyles';

import { SectionHeading } from './SectionHeading';

function createStyles({ colors, sizes, spacing }) {
  return {
    row: { minHeight: sizes.touchTarget, columnGap: spacing.sm, paddingHorizontal: spacing.xxs },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
    content: { flex: 1, paddingVertical: spacing.xs },
    value: { flexShrink: 1 },
  };
}

function DetailRow({ row, hasDivider }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const hasValue = Boolean(row.value) || row.value === 0;
  const valueText = hasValue ? row.value : t('notRecorded');
  return (
    <Row
      accessible
      role="group"
      aria-label={`${row.label}: ${row.pill?.label ?? valueText}`}
      style={[styles.row, hasDivider && styles.divided]}
    >
      <Icon name={row.icon} size={22} color="primary" />
      <Row isSpread style={styles.content}>
        <Text color="textSecondary">{row.label}</Text>
        {row.pill ? (
          <StatusPill {...row.pill} />
        ) : (
          <Text
            weight={hasValue ? 'medium' : 'regular'}
            color={hasValue ? 'text' : 'textSecondary'}
            style={styles.value}
          >
            {valueText}
          </Text>
        )}
      </Row>
    </Row>
  );
}

/**
 * A heading band and its rows. A row shows its `pill`, else its `value`, else "Not recorded".
 *
 * @param {object} props
 * @param {{ icon: string, label: string, value?: string | number | null, pill?: object }[]} props.rows
 */
export function DetailSection({ icon, title, rows }) {
  return (
    <View>
      <SectionHeading icon={icon} title={title} />
      {rows.map((row, index) => (
        <DetailRow key={index} row={row} hasDivider={index > 0} />
      ))}
    </View>
  );
}
