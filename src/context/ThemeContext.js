import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** @returns {typeof import('@themes/themes').lightTheme} */
export function useTheme() {
  return useContext(ThemeContext);
}
