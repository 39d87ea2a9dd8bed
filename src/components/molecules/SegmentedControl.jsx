import { View } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './JoinedControl.styles';

function Segment({ option, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, isSelected && { backgroundColor: colors.primary }]}
    >
      {option.icon && <Icon name={option.icon} size={18} color={color} />}
      <Text weight="medium" color={color}>
        {option.label}
      </Text>
    </Touchable>
  );
}

/**
 * A single choice among joined buttons. `label` is read by screen readers only.
 *
 * @param {object} props
 * @param {{ value: string | number, label: string, icon?: string }[]} props.options
 */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
