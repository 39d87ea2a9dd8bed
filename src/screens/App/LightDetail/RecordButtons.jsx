import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { useStyles } from '@hooks/useStyles';

import { DecommissionedNotice } from './DecommissionedNotice';

const BUTTONS = [
  { routeName: 'InspectionForm', labelKey: 'inspect', icon: 'clipboard-check-outline', variant: 'outline' },
  { routeName: 'FaultForm', labelKey: 'reportFault', icon: 'alert-outline', variant: 'outline' },
  { routeName: 'ActionForm', labelKey: 'action', icon: 'wrench', variant: 'primary' },
];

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
    item: { flex: 1 },
  };
}

export function RecordButtons({ light }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('lightDetail');
  const navigation = useNavigation();
  if (light.decommissionedAt) {
    return (
      <View style={styles.bar}>
        <DecommissionedNotice light={light} style={styles.item} />
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      {BUTTONS.map(({ routeName, labelKey, ...appearance }) => (
        <Button
          key={routeName}
          size="stacked"
          label={t(labelKey)}
          onPress={() => navigation.navigate(routeName, { airportId: light.airportId, lightId: light.id })}
          style={styles.item}
          {...appearance}
        />
      ))}
    </View>
  );
}
