import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { hasUncheckedBolts } from '@domain/actions';
import { useFormat } from '@hooks/useFormat';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, spacing }) {
  return {
    card: { flexDirection: 'row', paddingVertical: spacing.xs },
    figure: { flexGrow: 1, flexShrink: 1 },
    divider: { width: 1, backgroundColor: colors.divider },
  };
}

function Figure({ label, value, unit, color }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.figure}>
      <Text color="textSecondary" align="center">
        {label}
      </Text>
      <Text color={color} variant="display" weight="bold" align="center">
        {value}
        <Text color={color} variant="title" weight="bold">{` ${unit}`}</Text>
      </Text>
    </View>
  );
}

export function WrenchSettingCard({ light, setting: { torqueNm, boltsChecked }, wrenchId, onPress }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('torqueRun', { keyPrefix: 'wrench' });
  const { formatTorqueValue, torqueUnitLabel } = useFormat();
  const isPartial = hasUncheckedBolts({ boltsChecked }, light);
  const boltUnit = isPartial ? t('ofBolts', { count: light.boltCount }) : t('bolts', { count: boltsChecked });
  return (
    <Card accessibilityHint={t('change')} onPress={onPress} style={styles.card}>
      <Figure
        label={wrenchId ? t('namedSetting', { wrenchId }) : t('setting')}
        value={formatTorqueValue(torqueNm)}
        unit={torqueUnitLabel}
      />
      <View style={styles.divider} />
      <Figure
        label={t('check')}
        value={boltsChecked}
        unit={boltUnit}
        color={isPartial ? 'warning' : 'text'}
      />
    </Card>
  );
}
