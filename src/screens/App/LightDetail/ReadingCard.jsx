import { StyleSheet, View } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Row } from '@components/atoms/Row';
import { StatusPill } from '@components/atoms/StatusPill';
import { Text } from '@components/atoms/Text';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({ card: { paddingHorizontal: spacing.md } });

/** The headline measurement of a tab. `children` is its gauge. */
export function ReadingCard({ label, value, pill, children }) {
  return (
    <Card style={styles.card}>
      <Row isSpread>
        <View accessible role="group" aria-label={`${label}: ${value}`}>
          <Text color="textSecondary">{label}</Text>
          <Text variant="headline" weight="bold">
            {value}
          </Text>
        </View>
        {pill && <StatusPill {...pill} />}
      </Row>
      {children}
    </Card>
  );
}
