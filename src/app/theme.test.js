import {darkTheme, lightTheme} from './theme.js';

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, {colors, tones}) => {
  test.each(Object.keys(tones))('%s text is readable on every ground', (tone) => {
    const grounds = [colors.background, ...Object.values(tones).map(({ground}) => ground)];
    expect(Math.min(...grounds.map((ground) => contrast(tones[tone].ink, ground)))).toBeGreaterThanOrEqual(4.5);
  });

  test('a filled button’s label is readable', () => {
    expect(contrast(colors.onPrimary, colors.primary)).toBeGreaterThanOrEqual(4.5);
  });

  test('a field’s outline can be seen', () => {
    expect(contrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
