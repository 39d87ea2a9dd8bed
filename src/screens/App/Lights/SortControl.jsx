import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@components/atoms/Row';
import { Text } from '@components/atoms/Text';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { SORT_FIELDS } from '@domain/map/lightOrder';

const styles = StyleSheet.create({ summary: { minWidth: 112 }, fields: { flexGrow: 1, flexShrink: 1 } });

/** Shows the number of lights and their order. Choosing the current field again reverses the order. */
export function SortControl({ lightCount, order: { field, isDescending }, onChange }) {
  const { t } = useTranslation('lightList');
  const directionIcon = isDescending ? 'arrow-down' : 'arrow-up';
  const options = SORT_FIELDS.map((value) => ({
    value,
    label: t(`fields.${value}`),
    icon: value === field ? directionIcon : undefined,
  }));
  return (
    <Row isSpread>
      <View accessible aria-live="polite" style={styles.summary}>
        <Text variant="subtitle" weight="bold">
          {t('lights:count', { count: lightCount })}
        </Text>
        <Text variant="label" color="textSecondary">
          {t(`${isDescending ? 'descending' : 'ascending'}.${field}`)}
        </Text>
      </View>
      <SegmentedControl
        label={t('sortBy')}
        options={options}
        value={field}
        onChange={(value) => onChange({ field: value, isDescending: value === field && !isDescending })}
        style={styles.fields}
      />
    </Row>
  );
}
