import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useTheme } from '@context/ThemeContext';

/** A decorative Material Design icon. `color` is a role of `theme.colors`, or a value from the theme. */
export function Icon({ name, size = 24, color = 'text', style }) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
