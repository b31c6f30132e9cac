import { appIconColors, themes, toneColors, type ColorName } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  function getChannel(offset: number) {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors: ColorName[] = ['text', 'textSecondary', 'primary', 'success', 'warning', 'error'];
const surfaces: ColorName[] = ['background', 'surface', 'surfaceVariant'];
const pairs: { foreground: ColorName; background: ColorName }[] = [
  ...textColors.flatMap((foreground) => surfaces.map((background) => ({ foreground, background }))),
  ...Object.values(toneColors),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onPrimary', background: 'error' },
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onInverseSurface', background: 'inverseSurface' },
  { foreground: 'inversePrimary', background: 'inverseSurface' },
];

describe.each(Object.values(themes))('the $scheme theme', ({ colors }) => {
  test('gives every text colour a contrast of 4.5 on its backgrounds', () => {
    const failingPairs = pairs.filter(
      ({ foreground, background }) =>
        getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  test('gives an app’s initial a contrast of 4.5 on every icon colour', () => {
    const failingColors = appIconColors.filter(
      (color) => getContrast(colors.onAppIcon, color) < MIN_TEXT_CONTRAST,
    );

    expect(failingColors).toEqual([]);
  });
});
