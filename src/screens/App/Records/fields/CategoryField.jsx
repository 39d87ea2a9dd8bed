import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { FormCard } from '@components/molecules/FormCard';
import { FAULT_CATEGORIES } from '@domain/faults';
import { useStyles } from '@hooks/useStyles';
import { describeFaultCategory } from '@i18n/describeFault';

import { useFormField } from './useFormField';

/** Three columns at the normal font scale, and fewer as the text grows. */
const TILE_WIDTH_PERCENT = 28;

function createStyles({ colors, radius, spacing }) {
  return {
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      minHeight: 80,
      padding: spacing.xxs,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.control,
      backgroundColor: colors.page,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  };
}

function CategoryTile({ category, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const flexBasis = `${TILE_WIDTH_PERCENT * Math.max(useWindowDimensions().fontScale, 1)}%`;
  const { icon, label } = describeFaultCategory(t, category);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
    >
      <Icon name={icon} size={28} color={isSelected ? 'onPrimary' : 'primary'} />
      <Text weight="medium" align="center" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The fault's category. `children` are shown under the tiles. */
export function CategoryField({ children }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation('records');
  const { value, setValue, error } = useFormField('category');
  return (
    <FormCard title={t('fault.category')} error={error}>
      <View role="radiogroup" aria-label={t('fault.category')} style={styles.grid}>
        {FAULT_CATEGORIES.map((category) => (
          <CategoryTile
            key={category}
            category={category}
            isSelected={category === value}
            onPress={() => setValue(category)}
          />
        ))}
      </View>
      {children}
    </FormCard>
  );
}
