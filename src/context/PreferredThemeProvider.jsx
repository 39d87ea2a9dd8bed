import { useColorScheme } from 'react-native';

import { usePreferences } from '@hooks/usePreferences';
import { darkTheme, lightTheme } from '@themes/themes';

import { ThemeContext } from './ThemeContext';

/** Provides the theme that the user chose, or the system's. */
export function PreferredThemeProvider({ children }) {
  const systemScheme = useColorScheme();
  const { theme: preference } = usePreferences();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
