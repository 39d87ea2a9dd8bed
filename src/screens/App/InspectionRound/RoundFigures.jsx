import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { ProgressBar } from '@components/atoms/ProgressBar';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { countCheckedRows } from '@domain/inspectionRound/checklist';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  checks: { flexGrow: 4, minWidth: 150, gap: 0 },
  faults: { flexGrow: 1, gap: 0 },
  bar: { flex: 1 },
});

export function RoundFigures({ rows, faultCount }) {
  const { t } = useTranslation('round');
  const checkedCount = countCheckedRows(rows);
  return (
    <View style={styles.figures}>
      <Card style={styles.checks}>
        <Text variant="label" color="textSecondary">
          {t('itemsChecked')}
        </Text>
        <Row>
          <Text variant="headline" weight="bold">
            {t('progress', { checkedCount, totalCount: rows.length })}
          </Text>
          <ProgressBar value={checkedCount} max={rows.length} label={t('itemsChecked')} style={styles.bar} />
        </Row>
      </Card>
      <Card accessible style={styles.faults}>
        <Text variant="label" color="textSecondary">
          {t('faultsFound')}
        </Text>
        <Row>
          {faultCount > 0 && <Icon name="alert" color="danger" />}
          <Text variant="headline" weight="bold" color={faultCount > 0 ? 'danger' : 'text'}>
            {faultCount}
          </Text>
        </Row>
      </Card>
    </View>
  );
}
