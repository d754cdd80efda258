import { DARK_COLORS, LIGHT_COLORS } from '../../src/constants/design-tokens';

const TONES = ['primary', 'success', 'warning', 'error', 'rose', 'neutral'];

// Each pair is a text colour and a background on which the app draws it.
const TEXT_PAIRS = [
  ...['text', 'textSecondary', ...TONES].flatMap((color) => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...TONES.map((tone) => [tone, `${tone}Surface`]),
  ['text', 'primarySurface'],
  ['textSecondary', 'primarySurface'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ['accent', 'header'],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9a-f]{2}/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio. */
function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (themeName, colors) => {
  test('every text colour has a contrast of 4.5 on its backgrounds', () => {
    const weakPairs = TEXT_PAIRS.filter(
      ([text, background]) => computeContrast(colors[text], colors[background]) < 4.5,
    );

    expect(weakPairs).toEqual([]);
  });

  test('the border of an input has a contrast of 3 on a surface', () => {
    expect(computeContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
