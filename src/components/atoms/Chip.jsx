import { useStyles } from '@hooks/useStyles';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

function createStyles({ colors, radius, sizes, spacing }) {
  return {
    chip: {
      justifyContent: 'center',
      columnGap: spacing.xxs,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.full,
    },
    withTrailingIcon: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
    label: { flexShrink: 1 },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  };
}

/** The appearance of a chip, without the behaviour. A Dropdown can wrap it. */
export function ChipLabel({ label, icon, trailingIcon, isSelected }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Row style={[styles.chip, trailingIcon && styles.withTrailingIcon, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text weight="medium" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Row>
  );
}

/** A filter that is on or off. */
export function Chip({ label, isSelected, onPress }) {
  return (
    <Touchable role="checkbox" aria-label={label} aria-checked={isSelected} onPress={onPress}>
      <ChipLabel label={label} icon={isSelected ? 'check' : undefined} isSelected={isSelected} />
    </Touchable>
  );
}
