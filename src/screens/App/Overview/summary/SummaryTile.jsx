import { StyleSheet } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { spacing, typography } from '@themes/tokens';

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
  heading: { columnGap: spacing.xxs },
  title: { flex: 1 },
  unit: { fontSize: typography.body.fontSize },
});

/** A card with one large `figure`, which opens the screen that has the details. */
export function SummaryTile({ icon, title, figure, unit, style, children, ...cardProps }) {
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <Row style={styles.heading}>
        <Icon name={icon} size={20} color="primary" />
        <Text weight="bold" style={styles.title}>
          {title}
        </Text>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Row>
      <Text variant="headline" weight="bold">
        {figure}
        <Text variant="headline" style={styles.unit}>
          {' '}
          {unit}
        </Text>
      </Text>
      {children}
    </Card>
  );
}
