import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipLabel } from '@components/atoms/Chip';
import { Touchable } from '@components/atoms/Touchable';

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start', maxWidth: '100%' } });

/** Shows that circuits or a light set hide some lights, and clears them. `mapView` is from `useMapView`. */
export function ActiveFilterChip({ mapView: { isFiltered, circuitIds, lightSet, clearFilter } }) {
  const { t } = useTranslation('map');
  if (!isFiltered) return null;
  const label =
    lightSet?.label ?? t('circuits.active', { count: circuitIds.length, circuitId: circuitIds[0] });
  return (
    <Touchable aria-label={t('clearFilter', { label })} onPress={clearFilter} style={styles.chip}>
      <ChipLabel isSelected icon="filter-variant" label={label} trailingIcon="close" />
    </Touchable>
  );
}
