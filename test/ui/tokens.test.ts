import { ACCENT_COLORS, COLORS } from '../../src/ui/tokens';

const TINT_OPACITY = 0.16;

function parseColor(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

function getRelativeLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio. */
function getContrastRatio(lightColor, darkColor) {
  return (getRelativeLuminance(lightColor) + 0.05) / (getRelativeLuminance(darkColor) + 0.05);
}

describe.each(Object.entries(ACCENT_COLORS))('the %s theme', (_, accentHexColor) => {
  const accent = parseColor(accentHexColor);

  test.each(['raised', 'onAccent'])('has a contrast of 4.5 against %s', (colorName) => {
    expect(getContrastRatio(accent, parseColor(COLORS[colorName]))).toBeGreaterThan(4.5);
  });

  test('has a contrast of 4.5 against its tint on a card', () => {
    const tint = parseColor(COLORS.surface).map(
      (channel, index) => channel + (accent[index] - channel) * TINT_OPACITY,
    );

    expect(getContrastRatio(accent, tint)).toBeGreaterThan(4.5);
  });
});

test.each(['textTertiary', 'early', 'late', 'error'])(
  '%s has a contrast of 4.5 against the raised surface',
  (colorName) => {
    expect(
      getContrastRatio(parseColor(COLORS[colorName]), parseColor(COLORS.raised)),
    ).toBeGreaterThan(4.5);
  },
);
