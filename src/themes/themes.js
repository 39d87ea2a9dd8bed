import { DarkTheme, DefaultTheme } from '@react-navigation/native';

import { darkColors, lightColors, tones } from './colors';
import { radius, sizes, spacing, typography } from './tokens';

function createNavigationTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}

function createTheme({ isDark }) {
  const colors = isDark ? darkColors : lightColors;
  return {
    isDark,
    colors,
    tones,
    spacing,
    radius,
    sizes,
    typography,
    navigation: createNavigationTheme(isDark ? DarkTheme : DefaultTheme, colors),
  };
}

export const lightTheme = createTheme({ isDark: false });
export const darkTheme = createTheme({ isDark: true });
