import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors, tones } from './colors';
import { radius, sizes, spacing, typography } from './tokens';

function createPaperTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.danger,
      onError: colors.onDanger,
      backdrop: colors.scrim,
    },
  };
}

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
    paper: createPaperTheme(isDark ? MD3DarkTheme : MD3LightTheme, colors),
    navigation: createNavigationTheme(isDark ? DarkTheme : DefaultTheme, colors),
  };
}

export const lightTheme = createTheme({ isDark: false });
export const darkTheme = createTheme({ isDark: true });
