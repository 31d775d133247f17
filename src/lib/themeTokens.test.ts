import { COLORS, TONES } from '@/lib/themeTokens';

const TEXT_PAIRS = [
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['textPrimary', 'background'],
  ['textSecondary', 'background'],
  ['textSecondary', 'primarySubtle'],
  ['primaryText', 'surface'],
  ['dangerText', 'surface'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onHeroSecondary', 'heroStart'],
  ['primarySubtle', 'textPrimary'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (...tokens) => {
    const luminances = tokens.map((token) => getLuminance(COLORS[scheme][token]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
