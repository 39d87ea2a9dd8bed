import { Text as NativeText } from 'react-native';

import { useTheme } from '@context/ThemeContext';
import { fontWeights, typography } from '@themes/tokens';

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };
const STRUCK_THROUGH = { textDecorationLine: 'line-through' };

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {keyof typeof fontWeights} [props.weight]
 * @param {string} [props.color] A role of `theme.colors`, or a colour value taken from the theme.
 */
export function Text({
  variant = 'body',
  weight = 'regular',
  color = 'text',
  align,
  isStruck = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const appearance = { color: colors[color] ?? color, fontWeight: fontWeights[weight], textAlign: align };
  return (
    <NativeText
      style={[typography[variant], TABULAR_FIGURES, appearance, isStruck && STRUCK_THROUGH, style]}
      {...textProps}
    />
  );
}
