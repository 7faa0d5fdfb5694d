import { memberColors, palettes } from '../../../theme/colors';
import { calculateContrast, parseChannels } from '../../../theme/contrast';

export const CARD_COLORS = memberColors;

export interface CardAppearance {
  gradient: [start: string, end: string];
  textColor: string;
}

const { codeInk: BLACK, codePaper: WHITE } = palettes.light;
const MIN_TEXT_CONTRAST = 4.5;
const GRADIENT_STRENGTH = 0.25;

/** For any `#RRGGBB`. The gradient moves away from the text colour, so the contrast holds across the card. */
export function getCardAppearance(color: string): CardAppearance {
  const isDark = calculateContrast(color, WHITE) >= MIN_TEXT_CONTRAST;
  const target = isDark ? 0 : 255;
  const end = parseChannels(color).map((channel) => Math.round(channel + (target - channel) * GRADIENT_STRENGTH));
  const endColor = `#${end.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
  return { gradient: [color, endColor], textColor: isDark ? WHITE : BLACK };
}

/** Returns a palette colour that depends only on `programme`, so that unlisted programmes differ in the grid. */
export function getDefaultColor(programme: string): string {
  const hash = [...programme.toLowerCase()].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (CARD_COLORS[hash % CARD_COLORS.length] ?? CARD_COLORS[0]).value;
}
