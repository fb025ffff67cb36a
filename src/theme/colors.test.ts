import { darkColors, lightColors, tones } from './colors';

/** Relative luminance as defined by WCAG 2.2. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(first: string, second: string) {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...['text', 'textSecondary', 'accent', 'success', 'warning', 'error'].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...Object.values(tones).map(({ foreground, tint }) => [foreground, tint]),
  ...['heroText', 'heroAmount', 'heroSecondary'].map((foreground) => [foreground, 'hero']),
  ['onAccent', 'accent'],
];

test('black on white has the contrast 21', () => {
  expect(calculateContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(textPairs)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('input borders on %s have at least 3', (background) => {
    expect(calculateContrast(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
