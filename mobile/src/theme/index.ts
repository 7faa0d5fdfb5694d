import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Colors } from './colors';
import { opacities, radii, sizes, spacing } from './measures';
import { typography } from './typography';

export { memberColors, type Tone } from './colors';
export type { IconName } from './icons';
export type { TextVariant } from './typography';

const measures = { spacing, radii, sizes, opacities, typography };

export type Theme = typeof measures & { isDark: boolean; colors: Colors };

const light: Theme = { ...measures, isDark: false, colors: palettes.light };
const dark: Theme = { ...measures, isDark: true, colors: palettes.dark };

/** A context, because `useColorScheme` would add one subscription for every text and icon. */
export const ThemeContext = createContext(light);

/** The value for `ThemeContext`. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Gives a `useStyles` hook. The styles are built once for each theme, however many components use them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const built = new Map<Theme, Styles>();

  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
