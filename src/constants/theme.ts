import type { TextStyle } from 'react-native';

/** Colours of the logo and the illustrations, which are the same in both themes. */
export const pigments = {
  canvas: '#FFFDF7',
  gold: '#F4B942',
  ochre: '#C9922B',
  vermilion: '#E0533A',
  ultramarine: '#3242B8',
  viridian: '#1F9382',
};

const headerColors = {
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D3D8FA',
  headerControl: '#FFFFFF24',
  headerControlBorder: '#FFFFFF33',
  headerOrnament: '#FFFFFF12',
  accent: pigments.gold,
  /** Text on `accent` and on `onHeader`. */
  onAccent: '#1B1E33',
};

export const lightColors = {
  ...headerColors,
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEAE2',
  surfaceSelected: '#FFFFFF',
  text: '#1B1E33',
  textSecondary: '#5A5F78',
  border: '#E6E2D9',
  controlBorder: '#DDD8CC',
  controlTrack: '#CFCABD',
  primary: '#2C3AA8',
  onPrimary: '#FFFFFF',
  primaryTint: '#E7E9FA',
  headerStart: '#161D5E',
  headerEnd: '#3242B8',
  success: '#17734A',
  successTint: '#E1F3E8',
  warning: '#8A5200',
  warningTint: '#FDF0D5',
  danger: '#B3261E',
  dangerTint: '#FCE8E5',
  scrim: '#11131F99',
  shadow: '#1B1E330F',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...headerColors,
  background: '#11131F',
  surface: '#1C1F30',
  surfaceMuted: '#25293D',
  surfaceSelected: '#3C4160',
  text: '#F1F0F7',
  textSecondary: '#A6AAC2',
  border: '#2C3046',
  controlBorder: '#41465F',
  controlTrack: '#4A4F6B',
  primary: '#A9B4FF',
  onPrimary: '#11131F',
  primaryTint: '#262C55',
  headerStart: '#121746',
  headerEnd: '#252F86',
  success: '#6FD6A0',
  successTint: '#16352A',
  warning: '#F4C56A',
  warningTint: '#3A2E14',
  danger: '#FF9C92',
  dangerTint: '#41201F',
  scrim: '#000000A6',
  shadow: '#00000033',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  moduleColors: string[];
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  moduleColors: [
    '#B93A23',
    '#147365',
    '#3242B8',
    '#8F5D00',
    '#7A3FA0',
    '#146C9C',
    '#B02E5C',
    '#8E4F2A',
  ],
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  moduleColors: [
    '#FF8F78',
    '#5CCDBB',
    '#9DA9FF',
    '#E9B552',
    '#CB9BEC',
    '#6CBDEB',
    '#F58BB0',
    '#DDA27C',
  ],
};

export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamilies.serif, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: fontFamilies.serif, fontSize: 22, lineHeight: 28 },
  smallTitle: { fontFamily: fontFamilies.serif, fontSize: 17, lineHeight: 22 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radius = { header: 32, sheet: 30, card: 22, control: 16, tile: 14, pill: 999 };

export const sizes = { button: 52, touchTarget: 44 };

export const MOTION_DURATION_MS = 220;

/** Limit of the font scale for text in a fixed frame: headers, tiles and the tab bar. */
export const FIXED_FRAME_MAX_FONT_SCALE = 1.3;

/** Returns `color` (#RRGGBB) at the 12% opacity of a tile. */
export function getTileColor(color: string): string {
  return `${color}1F`;
}
