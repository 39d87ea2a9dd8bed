import { View, useWindowDimensions } from 'react-native';

import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useTheme } from '@context/ThemeContext';
import { useStyles } from '@hooks/useStyles';

import { createStyles } from './JoinedControl.styles';

const EQUAL_SEGMENT_WIDTH = 64;

function Segment({ option, isSelected, onPress, style }) {
  const styles = useStyles(createStyles);
  const { colors, tones } = useTheme();
  const { label, icon, tone, figure } = option;
  const selection = tone ? tones[tone] : { text: colors.onPrimary, tint: colors.primary };
  const color = isSelected ? selection.text : colors.text;
  return (
    <Touchable
      role="radio"
      aria-label={option.accessibilityLabel ?? (figure ? `${label}: ${figure}` : label)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.cell,
        style,
        figure && styles.stackedCell,
        isSelected && { backgroundColor: selection.tint },
      ]}
    >
      {icon && <Icon name={icon} size={18} color={isSelected ? color : option.iconColor} />}
      {figure && (
        <Text variant="subtitle" weight="bold" color={color}>
          {figure}
        </Text>
      )}
      <Text variant={figure ? 'label' : 'body'} weight="medium" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * A single choice among joined buttons. `label` is read by screen readers only.
 *
 * @param {object} props
 * @param {object[]} props.options Each has `value` and `label`, and optionally `icon`, `iconColor`, the `tone`
 *   that it takes when selected, and a `figure` (a formatted count) above the label.
 *   `accessibilityLabel` replaces the label for screen readers, when the icon carries meaning.
 * @param {boolean} [props.hasEqualWidths] For short labels: the segments keep their width when an icon appears.
 */
export function SegmentedControl({ label, options, value, onChange, hasEqualWidths = false, style }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={hasEqualWidths && { flexBasis: EQUAL_SEGMENT_WIDTH * fontScale }}
        />
      ))}
    </View>
  );
}
