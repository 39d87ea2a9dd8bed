import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@components/atoms/Text';
import { useTheme } from '@context/ThemeContext';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
});

export function LoadingState({ message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible aria-busy style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="textSecondary" align="center">
        {message ?? t('loading')}
      </Text>
    </View>
  );
}
