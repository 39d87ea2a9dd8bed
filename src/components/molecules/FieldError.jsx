import { StyleSheet } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', columnGap: spacing.xxs },
  message: { flex: 1 },
});

/** The error line under a field. Renders nothing without a `message`. */
export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Row accessible role="alert" aria-live="polite" style={styles.row}>
      <Icon name="alert-circle-outline" size={20} color="danger" />
      <Text variant="label" weight="medium" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}
