import { describe, expect, it } from '@jest/globals';
import { CATEGORY_COLORS } from '@throughline/shared';
import { THEMES } from './theme';

// The relative luminance and contrast ratio of WCAG 2.
function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('the $colorScheme theme', ({ colors }) => {
  it.each([
    'text',
    'secondary',
    'link',
    'success',
    'warning',
    'error',
  ] as const)('has a contrast of 4.5 for %s on every surface', name => {
    for (const surface of [colors.background, colors.alternate, colors.card]) {
      expect(computeContrast(colors[name], surface)).toBeGreaterThanOrEqual(
        4.5
      );
    }
  });

  it('has a contrast of 4.5 for white on every fill', () => {
    for (const fill of [
      colors.primary,
      colors.danger,
      colors.banner,
      ...Object.values(CATEGORY_COLORS),
    ]) {
      expect(computeContrast(colors.white, fill)).toBeGreaterThanOrEqual(4.5);
    }
  });
});
