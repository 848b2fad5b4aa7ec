import { darkTheme, lightTheme, type ColorName } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** Relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors: ColorName[] = ['text', 'textSecondary', 'primary', 'success', 'warning', 'error'];
const textPairs: [ColorName, ColorName][] = [
  ...textColors.flatMap((name): [ColorName, ColorName][] => [
    [name, 'background'],
    [name, 'surface'],
    [name, 'surfaceMuted'],
  ]),
  ['text', 'headerStart'],
  ['text', 'headerEnd'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tones }) => {
  it.each(textPairs)('keeps %s text readable on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(Object.entries(tones))('keeps the %s tone readable on its tint', (_tone, tone) => {
    expect(getContrast(tone.foreground, tone.tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['star', 'inputBorder'] as const)('keeps the %s visible on a card', (name) => {
    expect(getContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
