import { Platform, type TextStyle } from 'react-native';

/** Colours that are the same in both themes. Each fill carries `onFill` content. */
const fixedColors = {
  brand: '#1344FF',
  onFill: '#FFFFFF',
  onFillMuted: '#FFFFFF47',
  successFill: '#15803D',
  warningFill: '#A84B08',
  errorFill: '#C81E1E',
  trainFill: '#4A3FB5',
  bikeFill: '#047857',
  carFill: '#C2410C',
  carpoolFill: '#6D28D9',
  taxiFill: '#0E7490',
  neutralFill: '#4B5563',
  destinationFill: '#1A1A1A',
  starFill: '#F5B400',
  starOutline: '#B97A00',
  positionHalo: '#1344FF38',
  backdrop: '#0000008C',
};

const lightColors = {
  ...fixedColors,
  accent: '#1344FF',
  accentFill: '#1344FF',
  accentMuted: '#EDF2FF',
  screenBackground: '#F1F3F5',
  cardBackground: '#FFFFFF',
  foreground: '#1A1A1A',
  foregroundSecondary: '#4B5563',
  foregroundMuted: '#5F6774',
  divider: '#E5E7EB',
  controlBorder: '#C3C9D2',
  success: '#137638',
  successMuted: '#E3F7EA',
  warning: '#A84B08',
  warningMuted: '#FFF3D6',
  error: '#C81E1E',
  errorMuted: '#FEECEC',
  carpool: '#6D28D9',
  carpoolMuted: '#EFEAFE',
  taxi: '#0B6A83',
  taxiMuted: '#DFF4F8',
  inverseBackground: '#1A1A1A',
  inverseForeground: '#FFFFFF',
  inverseAccent: '#8FA9FF',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...fixedColors,
  accent: '#8FA9FF',
  accentFill: '#3560FF',
  accentMuted: '#1D2747',
  screenBackground: '#0F1216',
  cardBackground: '#1A1E25',
  foreground: '#F3F4F6',
  foregroundSecondary: '#C2C8D2',
  foregroundMuted: '#9BA3B0',
  divider: '#2B313B',
  controlBorder: '#4A5260',
  success: '#5BD68A',
  successMuted: '#15301F',
  warning: '#F6B950',
  warningMuted: '#372A10',
  error: '#FF8A8A',
  errorMuted: '#3B1A1A',
  carpool: '#C0A8FF',
  carpoolMuted: '#2A2147',
  taxi: '#6FD3EB',
  taxiMuted: '#10303A',
  inverseBackground: '#E5E7EB',
  inverseForeground: '#1A1A1A',
  inverseAccent: '#1344FF',
};

const lightIllustrationColors = {
  skyTop: '#1344FF',
  skyBottom: '#4C7DFF',
  sun: '#FFE2A0',
  mountains: '#8FB0FF',
  snow: '#FFFFFF',
  hills: '#2A55E8',
  lake: '#BDD7FF',
  ripple: '#FFFFFF',
  hull: '#0D34CC',
  discs: {
    accent: { background: '#D9E3FF', wave: '#FFFFFF8C' },
    neutral: { background: '#E1E4E9', wave: '#FFFFFF8C' },
    success: { background: '#C9F0D7', wave: '#FFFFFF8C' },
    warning: { background: '#FFE8B3', wave: '#FFFFFF8C' },
    error: { background: '#FDD8D8', wave: '#FFFFFF8C' },
  },
};

const darkIllustrationColors: typeof lightIllustrationColors = {
  skyTop: '#0A1650',
  skyBottom: '#2542B8',
  sun: '#F4EBD0',
  mountains: '#4763C9',
  snow: '#DCE5FF',
  hills: '#16297F',
  lake: '#2B4699',
  ripple: '#8FA9FF',
  hull: '#0A1650',
  discs: {
    accent: { background: '#1D2747', wave: '#8FA9FF24' },
    neutral: { background: '#2B313B', wave: '#C2C8D224' },
    success: { background: '#15301F', wave: '#5BD68A24' },
    warning: { background: '#372A10', wave: '#F6B95024' },
    error: { background: '#3B1A1A', wave: '#FF8A8A24' },
  },
};

export type DiscTone = keyof typeof lightIllustrationColors.discs;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  illustrationColors: typeof lightIllustrationColors;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  illustrationColors: lightIllustrationColors,
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  illustrationColors: darkIllustrationColors,
};

/** Colour pairs for badges, banners and icon tiles. */
export const tones = {
  neutral: {
    foreground: 'foregroundSecondary',
    background: 'screenBackground',
  },
  accent: { foreground: 'accent', background: 'accentMuted' },
  success: { foreground: 'success', background: 'successMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  error: { foreground: 'error', background: 'errorMuted' },
  carpool: { foreground: 'carpool', background: 'carpoolMuted' },
  taxi: { foreground: 'taxi', background: 'taxiMuted' },
  inverse: { foreground: 'inverseForeground', background: 'inverseBackground' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

/** PostScript names, which select a weight on both platforms without `fontWeight`. */
export const fonts = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semibold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  sheetTitle: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export const radius = {
  badge: 7,
  tile: 12,
  card: 16,
  hero: 20,
  sheet: 24,
  pill: 999,
};

export const sizes = {
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  button: 54,
  row: 62,
  iconTile: 40,
  icon: 20,
  smallIcon: 16,
  inlineIcon: 14,
};

export const shadows = {
  floating: '0 2px 8px rgba(15, 18, 22, 0.2)',
  sheet: '0 -2px 12px rgba(15, 18, 22, 0.12)',
};

export const motion = {
  pressDurationMs: 100,
  entranceDurationMs: 240,
  staggerDelayMs: 40,
  skeletonDelayMs: 200,
};
