import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@components/atoms/Logo';
import { useStyles } from '@hooks/useStyles';

function createStyles({ colors }) {
  return { page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brand } };
}

/** Continues the native splash screen while the stored session is read. */
export function LaunchScreen() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('loading')} style={styles.page}>
      <Logo size={160} />
    </View>
  );
}
