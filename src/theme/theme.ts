import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

export const LIGHT_THEME: Theme = { colorScheme: 'light', colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { colorScheme: 'dark', colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that provides the style sheet for the current theme, built on first use. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T,
): () => T {
  const stylesByScheme: Partial<Record<Theme['colorScheme'], T>> = {};
  return function useStyles(): T {
    const { colorScheme, colors } = useTheme();
    return (stylesByScheme[colorScheme] ??= StyleSheet.create(buildStyles(colors)));
  };
}
