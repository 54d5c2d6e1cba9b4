import { darkTheme, lightTheme, tones, type ColorName } from '../tokens';

const SURFACES: ColorName[] = ['screenBackground', 'cardBackground'];
const TEXT_COLORS: ColorName[] = [
  'foreground',
  'foregroundSecondary',
  'foregroundMuted',
  'accent',
  'success',
  'warning',
  'error',
  'carpool',
];
const FILLS: ColorName[] = [
  'brand',
  'accentFill',
  'successFill',
  'errorFill',
  'trainFill',
  'bikeFill',
  'carFill',
  'carpoolFill',
  'taxiFill',
  'neutralFill',
  'destinationFill',
];

const COLOR_PAIRS: { foreground: ColorName; background: ColorName }[] = [
  ...SURFACES.flatMap(background =>
    TEXT_COLORS.map(foreground => ({ foreground, background })),
  ),
  ...FILLS.map(background => ({ foreground: 'onFill' as const, background })),
  ...Object.values(tones),
  { foreground: 'inverseAccent', background: 'inverseBackground' },
];

// WCAG 2.2, "relative luminance".
function computeLuminance(hexColor: string) {
  const readChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };

  return (
    0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5)
  );
}

function computeContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(computeLuminance);

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors }) => {
  it.each(COLOR_PAIRS)(
    'has a contrast of at least 4.5 for $foreground on $background',
    ({ foreground, background }) => {
      const contrast = computeContrast(colors[foreground], colors[background]);

      expect(contrast).toBeGreaterThanOrEqual(4.5);
    },
  );
});
