import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
import {
  type Colors,
  darkColors,
  darkTheme,
  lightColors,
  lightTheme,
  type Theme,
} from '../constants/theme';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns the module colour at `colorIndex`, which wraps around. */
export function useModuleColor(colorIndex: number): string {
  const { moduleColors, colors } = useTheme();
  return moduleColors[colorIndex % moduleColors.length] ?? colors.primary;
}

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createStylesHook<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = createStyles(lightColors);
  const darkStyles = createStyles(darkColors);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
