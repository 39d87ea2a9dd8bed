import { StyleSheet, View } from 'react-native';

import { Card } from '@components/atoms/Card';
import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';

import { FieldError } from './FieldError';

const styles = StyleSheet.create({
  inlineHeading: { flexGrow: 1, minWidth: 104 },
  inlineControl: { flexGrow: 4, flexBasis: 200 },
});

/** One question of a form. `isInline` puts the control beside the title while both fit, above `footer`. */
export function FormCard({ title, hint, error, isInline = false, footer, style, children }) {
  const heading = (
    <>
      <Text weight="bold">{title}</Text>
      {hint && (
        <Text variant="label" color="textSecondary">
          {hint}
        </Text>
      )}
    </>
  );
  return (
    <Card style={style}>
      {isInline ? (
        <Row isSpread>
          <View style={styles.inlineHeading}>{heading}</View>
          <View style={styles.inlineControl}>{children}</View>
        </Row>
      ) : (
        <>
          <Row isSpread>{heading}</Row>
          {children}
        </>
      )}
      <FieldError message={error} />
      {footer}
    </Card>
  );
}
