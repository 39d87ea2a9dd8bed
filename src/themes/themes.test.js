import { darkColors, lightColors, tones } from './colors';

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio. */
function computeContrast(foreground, background) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast of black on white is 21', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(['page', 'card'])('has body text at 7:1 on %s', (background) => {
    expect(computeContrast(colors.text, colors[background])).toBeGreaterThanOrEqual(7);
  });

  const surfacePairs = ['textSecondary', 'primary', 'danger', 'warning', 'success'].flatMap((foreground) => [
    [foreground, 'page'],
    [foreground, 'card'],
  ]);

  test.each([
    ...surfacePairs,
    ['onPrimary', 'primary'],
    ['onDanger', 'danger'],
    ['onBrand', 'toolbar'],
    ['onBrandSecondary', 'toolbar'],
    ['accent', 'brandDeep'],
  ])('has %s at 4.5:1 on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('has control outlines at 3:1 on a card', () => {
    expect(computeContrast(colors.outline, colors.card)).toBeGreaterThanOrEqual(3);
  });
});

test.each(Object.entries(tones))('the %s tone has text at 4.5:1 on its tint', (_name, { text, tint }) => {
  expect(computeContrast(text, tint)).toBeGreaterThanOrEqual(4.5);
});
