import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { SectionHeading } from '@components/molecules/SectionHeading';
import { useStyles } from '@hooks/useStyles';
import { describeFaultCategory } from '@i18n/describeFault';

import { useRoundTimeFormat } from './useRoundTimeFormat';

function createStyles({ colors, spacing }) {
  return {
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.xxs },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
    summary: { flex: 1, flexWrap: 'wrap' },
    time: { maxWidth: '35%' },
    code: { flexShrink: 1 },
  };
}

/** A round's faults. One reported before `startedAt` was seen again on the round. */
export function FoundFaults({ faults, startedAt, finishedAt }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('round');
  const navigation = useNavigation();
  const formatTime = useRoundTimeFormat(finishedAt);
  if (faults.length === 0) return null;

  function renderFault({ id, airportId, lightCode, category, reportedAt }, index) {
    const { icon, label } = describeFaultCategory(t, category);
    return (
      <Touchable
        key={id}
        onPress={() => navigation.navigate('FaultDetail', { airportId, faultId: id })}
        style={[styles.row, index > 0 && styles.divided]}
      >
        <Icon name={icon} color="danger" />
        <Row style={styles.summary}>
          <Text weight="bold" style={styles.code}>
            {lightCode}
          </Text>
          <Text color="textSecondary">{label}</Text>
        </Row>
        <Text variant="label" color="textSecondary" align="right" style={styles.time}>
          {reportedAt < startedAt ? t('knownFault') : formatTime(reportedAt)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <SectionHeading icon="alert-outline" title={t('found')} />
      {faults.map(renderFault)}
    </View>
  );
}
