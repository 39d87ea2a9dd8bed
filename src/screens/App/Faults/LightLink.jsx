import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { describeLight } from '@i18n/describeLight';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});

export function LightLink({ light }) {
  const { t } = useTranslation('faults');
  const navigation = useNavigation();
  const description = describeLight(t, light);
  return (
    <Card
      accessibilityHint={t('detail.lightHint')}
      onPress={() => navigation.navigate('LightDetail', { airportId: light.airportId, lightId: light.id })}
      style={styles.card}
    >
      <Icon name="lightbulb-on-outline" color="primary" />
      <View style={styles.texts}>
        <Text weight="bold">{light.code}</Text>
        {description ? (
          <Text variant="label" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  );
}
