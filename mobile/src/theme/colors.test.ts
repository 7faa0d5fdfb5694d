import { describe, expect, test } from 'vitest';
import { memberColors, palettes } from './colors';
import { calculateContrast } from './contrast';

test('contrast is measured as WCAG defines it', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  describe.each(['page', 'card', 'tint'] as const)('on %s', (ground) => {
    test.each(['text', 'muted', 'accent', 'done', 'danger', 'water'] as const)('%s text reaches 4.5', (tone) => {
      expect(calculateContrast(colors[tone], colors[ground])).toBeGreaterThanOrEqual(4.5);
    });
  });

  test.each(['page', 'card'] as const)("a control's outline reaches 3 on %s", (ground) => {
    expect(calculateContrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  });

  test.each(['accent', 'done', 'danger'] as const)('text on a fill of %s reaches 4.5', (fill) => {
    expect(calculateContrast(colors.onAccent, colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['accent', 'done', 'danger', 'water'] as const)('a bar of %s reaches 3 on its track', (fill) => {
    expect(calculateContrast(colors[fill], colors.line)).toBeGreaterThanOrEqual(3);
  });

  test('a segment reaches 4.5 on its track', () => {
    expect(calculateContrast(colors.text, colors.line)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(memberColors)('initials on $name reach 4.5', ({ value }) => {
    expect(calculateContrast(colors.onSwatch, value)).toBeGreaterThanOrEqual(4.5);
  });
});
