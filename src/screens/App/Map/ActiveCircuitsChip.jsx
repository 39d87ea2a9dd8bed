import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipLabel } from '@components/atoms/Chip';
import { Touchable } from '@components/atoms/Touchable';

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', maxWidth: '100%' } });

/** Shows that a circuit filter hides some lights, and clears it. `mapView` is the result of `useMapView`. */
export function ActiveCircuitsChip({ mapView: { circuitIds, selectCircuits } }) {
  const { t } = useTranslation('map');
  if (circuitIds.length === 0) return null;
  const label = t('circuits.active', { count: circuitIds.length, circuitId: circuitIds[0] });
  return (
    <Touchable
      aria-label={t('circuits.clear', { label })}
      onPress={() => selectCircuits([])}
      style={styles.chip}
    >
      <ChipLabel isSelected icon="filter-variant" label={label} trailingIcon="close" />
    </Touchable>
  );
}
