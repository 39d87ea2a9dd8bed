import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/atoms/Button';
import { Chip } from '@components/atoms/Chip';
import { FormCard } from '@components/molecules/FormCard';
import { spacing } from '@themes/tokens';

const COLLAPSED_OPTION_COUNT = 9;

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs } });

/** A multiple choice. `values` may include those of other cards, which `onChange` receives unchanged. */
export function ChipCard({ title, options, values, onChange }) {
  const { t } = useTranslation('round', { keyPrefix: 'setup' });
  const [isExpanded, setIsExpanded] = useState(false);
  const shownOptions = isExpanded ? options : options.slice(0, COLLAPSED_OPTION_COUNT);

  function renderChip(label, chipValues) {
    const isSelected = chipValues.every((value) => values.includes(value));
    const otherValues = values.filter((value) => !chipValues.includes(value));
    return (
      <Chip
        key={label}
        label={label}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? otherValues : [...otherValues, ...chipValues])}
      />
    );
  }

  if (options.length === 0) return null;
  return (
    <FormCard title={title}>
      <View role="group" aria-label={title} style={styles.chips}>
        {options.length > 1 &&
          renderChip(
            t('selectAll'),
            options.map(({ value }) => value),
          )}
        {shownOptions.map(({ label, value }) => renderChip(label, [value]))}
      </View>
      {shownOptions.length < options.length && (
        <Button
          variant="text"
          size="compact"
          icon="chevron-down"
          label={t('showAll', { count: options.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </FormCard>
  );
}
