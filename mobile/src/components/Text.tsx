import { memo, use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { themedStyles, type TextVariant, type Tone } from '../theme';
import { FontScaleContext } from './FontScaleProvider';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

const MAX_FONT_SCALE = 2;

/** Text that may wrap gets more lines as the font grows, so that the same words fit. */
function scaleLineLimit(numberOfLines: number | undefined, fontScale: number): number | undefined {
  if (!numberOfLines || numberOfLines === 1) return numberOfLines;
  return Math.ceil(numberOfLines * Math.min(fontScale, MAX_FONT_SCALE));
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  centered,
  numberOfLines,
  style,
  ...rest
}: TextProps): ReactElement {
  const styles = useStyles();
  const toneStyles = useToneStyles();
  const fontScale = use(FontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={scaleLineLimit(numberOfLines, fontScale)}
      {...rest}
      style={[styles[variant], toneStyles[tone], centered && styles.centered, style]}
    />
  );
});

const useStyles = themedStyles(({ typography }) => ({ ...typography, centered: { textAlign: 'center' } }));

export const useToneStyles = themedStyles<Record<string, TextStyle>>(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);
