import { StyleSheet } from 'react-native';

import { useTheme } from '@context/ThemeContext';

const styleSheetsByTheme = new WeakMap();

function getStyleSheet(theme, createStyles) {
  if (!styleSheetsByTheme.has(theme)) styleSheetsByTheme.set(theme, new WeakMap());
  const styleSheets = styleSheetsByTheme.get(theme);
  if (!styleSheets.has(createStyles)) styleSheets.set(createStyles, StyleSheet.create(createStyles(theme)));
  return styleSheets.get(createStyles);
}

/** Returns the style sheet of `createStyles(theme)`, built once per theme for all component instances. */
export function useStyles(createStyles) {
  return getStyleSheet(useTheme(), createStyles);
}
