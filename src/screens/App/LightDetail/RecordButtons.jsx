import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors, spacing }) {
  return {
    bar: {
      flexDirection: 'row',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    button: { flex: 1 },
  };
}

export function RecordButtons({ light }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('lightDetail');
  const navigation = useNavigation();
  const openForm = (routeName) =>
    navigation.navigate(routeName, { airportId: light.airportId, lightId: light.id });
  return (
    <View style={styles.bar}>
      <Button
        icon="wrench"
        label={t('action')}
        onPress={() => openForm('ActionForm')}
        style={styles.button}
      />
    </View>
  );
}
