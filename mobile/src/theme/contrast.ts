/** Returns the red, green and blue channels (0–255) of `color`, given as `#RRGGBB`. */
export function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Returns the WCAG contrast ratio (1–21) of two `#RRGGBB` colours. */
export function calculateContrast(first: string, second: string): number {
  const levels = [calculateLuminance(first) + 0.05, calculateLuminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

function calculateLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
