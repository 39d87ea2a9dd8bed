import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@components/atoms/ProgressBar';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({ container: { gap: spacing.xs } });

export function DownloadProgress({ loadedCount, totalCount }) {
  const { t } = useTranslation('airports', { keyPrefix: 'download' });
  const percentage = Math.floor((100 * loadedCount) / Math.max(totalCount, loadedCount, 1));
  return (
    <View style={styles.container}>
      <ProgressBar value={loadedCount} max={totalCount} label={t('running')} />
      <Row isSpread>
        <Text weight="bold">{t('progress', { loadedCount, totalCount })}</Text>
        <Text color="textSecondary">{t('percentage', { percentage })}</Text>
      </Row>
    </View>
  );
}
