import { describe, expect, test } from 'vitest';
import { memberColors, palettes } from './colors';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  describe.each(['page', 'card', 'tint'] as const)('on %s', (ground) => {
    test.each(['text', 'muted', 'accent', 'done', 'danger', 'water'] as const)('%s text reaches 4.5', (tone) => {
      expect(contrast(colors[tone], colors[ground])).toBeGreaterThanOrEqual(4.5);
    });
  });

  test.each(['page', 'card'] as const)("a control's outline reaches 3 on %s", (ground) => {
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  });

  test.each(['accent', 'done', 'danger'] as const)('text on a fill of %s reaches 4.5', (fill) => {
    expect(contrast(colors.onAccent, colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['accent', 'done', 'danger', 'water'] as const)('a bar of %s reaches 3 on its track', (fill) => {
    expect(contrast(colors[fill], colors.line)).toBeGreaterThanOrEqual(3);
  });

  test('a segment reaches 4.5 on its track', () => {
    expect(contrast(colors.text, colors.line)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(memberColors)('initials on $name reach 4.5', ({ value }) => {
    expect(contrast(colors.onSwatch, value)).toBeGreaterThanOrEqual(4.5);
  });
});
