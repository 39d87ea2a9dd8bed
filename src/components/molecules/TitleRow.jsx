import { StyleSheet } from 'react-native';

import { Row } from '@components/atoms/Row';
import { StatusPill } from '@components/atoms/StatusPill';
import { Text } from '@components/atoms/Text';

const styles = StyleSheet.create({ title: { maxWidth: '100%' } });

/** A bold title with a StatusPill (`pill` holds its props) or a `caption` opposite. */
export function TitleRow({ title, pill, caption, isStruck }) {
  return (
    <Row isSpread>
      <Text variant="subtitle" weight="bold" isStruck={isStruck} style={styles.title}>
        {title}
      </Text>
      {pill && <StatusPill {...pill} />}
      {caption && (
        <Text variant="label" color="textSecondary">
          {caption}
        </Text>
      )}
    </Row>
  );
}
