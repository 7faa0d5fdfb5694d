import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { TextWidget } from 'react-native-android-widget';
import type { Tone } from '../../../src/theme/colors';
import type { IconName } from '../../../src/theme/icons';
import type { Layout } from './layout';

/** Nunito Sans's line height as a multiple of its font size. */
export const LINE_HEIGHT_RATIO = 1.37;

interface GlyphProps {
  layout: Layout;
  size: number;
  tone?: Tone;
}

interface LabelProps extends GlyphProps {
  text: string;
  isBold?: boolean;
  maxLines?: number;
}

export function Label({ layout, text, size, tone = 'text', isBold = false, maxLines = 1 }: LabelProps): ReactElement {
  const fontFamily = isBold ? 'NunitoSans_800ExtraBold' : 'NunitoSans_500Medium';
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ color: layout.colors[tone], fontFamily, fontSize: size * layout.fontScale }}
    />
  );
}

// Not `IconWidget`, which follows the system font scale without a limit.
export function Glyph({ layout, name, size, tone = 'accent' }: GlyphProps & { name: IconName }): ReactElement {
  return (
    <TextWidget
      text={String.fromCodePoint(Number(Feather.glyphMap[name]))}
      allowFontScaling={false}
      style={{ color: layout.colors[tone], fontFamily: 'Feather', fontSize: size }}
    />
  );
}
