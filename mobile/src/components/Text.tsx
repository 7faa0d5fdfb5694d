import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { themedStyles, type TextVariant, type Tone } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centered, style, ...rest }: TextProps): ReactElement {
  const styles = useStyles();
  const toneStyles = useToneStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[styles[variant], toneStyles[tone], centered && styles.centered, style]}
    />
  );
}

const useStyles = themedStyles(({ typography }) => ({ ...typography, centered: { textAlign: 'center' } }));

const useToneStyles = themedStyles<Record<string, TextStyle>>(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);
