import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
// Unlike React Native's list, this one scrolls inside a bottom sheet's pan gesture.
import { FlatList } from 'react-native-gesture-handler';

import { Chip } from '@components/atoms/Chip';
import { listCircuitIds } from '@domain/map/lightOrder';
import { spacing } from '@themes/tokens';

const styles = StyleSheet.create({
  // The row scrolls to the screen's edges, through its parent's gutter.
  list: { flexGrow: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md },
});

/** Chooses any number of the circuits of `lights`. An empty `value` means all of them. */
export function CircuitFilter({ lights, value, onChange }) {
  const { t } = useTranslation('map');
  const circuitIds = useMemo(() => listCircuitIds(lights), [lights]);
  if (circuitIds.length === 0) return null;

  function toggleCircuit(circuitId) {
    onChange(value.includes(circuitId) ? value.filter((id) => id !== circuitId) : [...value, circuitId]);
  }

  return (
    <FlatList
      horizontal
      data={circuitIds}
      keyExtractor={(circuitId) => circuitId}
      ListHeaderComponent={
        <Chip label={t('circuits.all')} isSelected={value.length === 0} onPress={() => onChange([])} />
      }
      renderItem={({ item }) => (
        <Chip label={item} isSelected={value.includes(item)} onPress={() => toggleCircuit(item)} />
      )}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}
