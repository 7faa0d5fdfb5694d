import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { IconName, Tone } from '../theme';
import { useToneStyles } from './Text';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/**
 * Decorative, so it is hidden from screen readers. `App` has loaded the font, so this draws the glyph without
 * `Feather`, whose two components check the font for every icon.
 */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactElement {
  const toneStyles = useToneStyles();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, toneStyles[tone], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: Feather.getFontFamily() } });
