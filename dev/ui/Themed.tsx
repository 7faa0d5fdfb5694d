import { useSystemTheme } from '@twofold/mobile/src/theme';
import { palettes } from '@twofold/mobile/src/theme/colors';
import { fonts } from '@twofold/mobile/src/theme/fonts';
import { useFonts } from 'expo-font';
import type { ReactElement, ReactNode } from 'react';
import './controls.css';

interface ThemedProps {
  /** Without one, it takes no room of its own. */
  className?: string;
  scheme?: keyof typeof palettes;
  children: ReactNode;
}

/** Hands the app's theme to the preview's own HTML, as CSS variables. */
export function Themed({ className = 'overlay', scheme, children }: ThemedProps): ReactElement {
  useFonts(fonts);
  const { isDark, typography } = useSystemTheme();
  const colorScheme = scheme ?? (isDark ? 'dark' : 'light');
  const values = { ...palettes[colorScheme], regular: typography.body.fontFamily, bold: typography.strong.fontFamily };
  const variables = Object.fromEntries(Object.entries(values).map(([name, value]) => [`--${name}`, value]));

  return (
    <div className={`preview ${className}`} style={{ ...variables, colorScheme }}>
      {children}
    </div>
  );
}
