import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type TextVariant, type Tone } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centered, style, ...rest }: TextProps): ReactElement {
  const { typography, colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[typography[variant], { color: colors[tone] }, centered && { textAlign: 'center' }, style]}
    />
  );
}
