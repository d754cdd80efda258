import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '../constants/design-tokens';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME = { isDark: true, colors: DARK_COLORS };

// With a context the app has one subscription to the colour scheme, and not one for each text and icon.
export const ThemeContext = createContext(LIGHT_THEME);

/** Returns the value of ThemeContext for the phone's colour scheme. */
export function useSystemTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useThemeTokens() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles of `createStyles(colors)` for the active theme. */
export function createThemedStyles(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useThemeTokens().isDark ? darkStyles : lightStyles;
  };
}
