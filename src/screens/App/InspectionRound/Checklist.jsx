import { useTranslation } from 'react-i18next';

import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { getRowKey } from '@domain/inspectionRound/checklist';
import { useStyles } from '@hooks/useStyles';
import { describeChecklistRow } from '@i18n/describeRound';

import { ChecklistRow } from './ChecklistRow';

function createStyles({ colors, spacing }) {
  return {
    card: { gap: 0, padding: 0 },
    heading: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  };
}

/** Returns the key of each fault's row. */
function listFaultRowKeys(faults, lights) {
  const lightIds = new Set(faults.map(({ lightId }) => lightId));
  const faultyLights = lights.filter(({ id }) => lightIds.has(id));
  const rowKeysByLightId = new Map(faultyLights.map((light) => [light.id, getRowKey(light)]));
  return faults.map(({ lightId }) => rowKeysByLightId.get(lightId));
}

/** A round's rows, in one card for each runway, one for the taxiways and one for the rest. */
export function Checklist({ rows, faults, lights, ...rowProps }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const faultRowKeys = listFaultRowKeys(faults, lights);
  const rowHeadings = rows.map((row) => describeChecklistRow(t, row).heading);

  function renderRow(row) {
    const faultCount = faultRowKeys.filter((key) => key === row.key).length;
    return (
      <ChecklistRow key={row.key} row={row} faultCount={faultCount} {...rowProps} style={styles.divided} />
    );
  }

  return [...new Set(rowHeadings)].map((heading) => (
    <Card key={heading} style={styles.card}>
      <Text role="heading" variant="label" weight="bold" color="textSecondary" style={styles.heading}>
        {heading}
      </Text>
      {rows.filter((row, index) => rowHeadings[index] === heading).map(renderRow)}
    </Card>
  ));
}
