import type { HexColor } from 'react-native-android-widget';
import { palettes, type Colors } from '../../../src/theme/colors';

export const PADDING = 14;
export const HEADER_HEIGHT = 44;

const MEDIUM_MIN_WIDTH = 250;
// A widget cannot scroll or grow, so larger text would be clipped.
const MAX_FONT_SCALE = 1.3;

/** Lengths are in density-independent pixels. */
export interface Layout {
  colors: Record<keyof Colors, HexColor>;
  fontScale: number;
  isMedium: boolean;
  bodyWidth: number;
  bodyHeight: number;
}

export function createLayout(
  { width, height }: { width: number; height: number },
  scheme: keyof typeof palettes,
  fontScale: number,
): Layout {
  return {
    colors: palettes[scheme] as Layout['colors'],
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isMedium: width >= MEDIUM_MIN_WIDTH,
    bodyWidth: width - 2 * PADDING,
    bodyHeight: height - HEADER_HEIGHT - PADDING,
  };
}
