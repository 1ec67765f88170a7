import { expect, test } from 'vitest';
import { colors, members } from '@/palette.json';

const luminance = (hex: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const level = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);

const tones = ['muted', 'info', 'done', 'warning', 'conflict'] as const;

test.each([
  [colors.brand, colors.white],
  [colors['brand-end'], colors.white],
  [colors['brand-deep'], colors['brand-tint']],
  [colors.muted, colors['brand-tint']],
  ...tones.map((tone) => [colors[tone], colors[`${tone}-tint`]]),
  ...members.flatMap(({ strong, tint }) => [
    [strong, tint],
    [colors.muted, tint],
  ]),
])('%s and %s have the contrast of WCAG AA', (dark, light) => {
  expect((luminance(light) + 0.05) / (luminance(dark) + 0.05)).toBeGreaterThanOrEqual(4.5);
});
