import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@themes/tokens';

import { Notice } from './Notice';

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: 0 },
});

export function OfflineBanner({ pendingCount }) {
  const { t } = useTranslation();
  return (
    <Notice icon="cloud-off-outline" title={t('offline', { count: pendingCount })} style={styles.banner} />
  );
}
