import { StyleSheet } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { spacing } from '@themes/tokens';

import { TitleRow } from './TitleRow';

const styles = StyleSheet.create({ card: { gap: spacing.xxs }, lineText: { flex: 1 } });

/** A secondary line of a ListCard. `children` is its text, and `trailing` an element at its end. */
export function CardLine({ icon, iconColor = 'textSecondary', trailing, ...textProps }) {
  return (
    <Row>
      {icon && <Icon name={icon} size={18} color={iconColor} />}
      <Text color="textSecondary" style={styles.lineText} {...textProps} />
      {trailing}
    </Row>
  );
}

/** A list item whose stripe takes the tone of its `pill`. `children` are its CardLines. */
export function ListCard({ title, pill, style, children, ...cardProps }) {
  return (
    <Card stripeTone={pill?.tone} style={[styles.card, style]} {...cardProps}>
      <TitleRow title={title} pill={pill} />
      {children}
    </Card>
  );
}
