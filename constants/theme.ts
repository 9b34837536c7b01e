import type { TextStyle } from 'react-native';

const sharedColors = {
  hero: '#204036',
  onHero: '#FFFFFF',
  onHeroMuted: '#C9E4D6',
  heroDecoration: '#FFFFFF1A',
  accent: '#E6A15C',
  onAccent: '#39241E',
  tabBarActive: '#FFFFFF',
  tabBarInactive: '#A9B0AD',
  unreadBadge: '#DC2626',
  offlineBar: '#3A4844',
  switchThumb: '#FFFFFF',
  backdrop: '#00000080',
  photoBackground: '#000000',
};

const lightColors = {
  ...sharedColors,
  primary: '#346556',
  onPrimary: '#FFFFFF',
  primaryTint: '#EAF4EE',
  primaryTintStrong: '#C9E4D6',
  background: '#F4F7F5',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  text: '#0D0F0E',
  textSecondary: '#3A4844',
  textMuted: '#5F6A66',
  border: '#E5ECE9',
  inputBorder: '#D0DCD7',
  controlBackground: '#EEF2F0',
  tabBar: '#1C1C1E',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  progress: '#6D28D9',
  progressTint: '#EDE9FE',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  success: '#166534',
  successTint: '#DCFCE7',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
};

const darkColors: typeof lightColors = {
  ...sharedColors,
  primary: '#7CC4AB',
  onPrimary: '#0D1F19',
  primaryTint: '#1D302A',
  primaryTintStrong: '#2A4A3F',
  background: '#121514',
  surface: '#1B201E',
  raisedSurface: '#3C4642',
  text: '#ECEFED',
  textSecondary: '#C3CCC8',
  textMuted: '#9AA5A0',
  border: '#2A312E',
  inputBorder: '#3C4642',
  controlBackground: '#242A28',
  tabBar: '#2C3230',
  info: '#93C5FD',
  infoTint: '#172B4D',
  progress: '#C4B5FD',
  progressTint: '#2B2150',
  warning: '#FCD34D',
  warningTint: '#3B2E0C',
  success: '#86EFAC',
  successTint: '#12351F',
  danger: '#FCA5A5',
  dangerTint: '#3B1717',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** Foreground and background pairs with a contrast of at least 4.5:1 in both themes. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'controlBackground' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  info: { foreground: 'info', background: 'infoTint' },
  progress: { foreground: 'progress', background: 'progressTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  success: { foreground: 'success', background: 'successTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  pro: { foreground: 'onAccent', background: 'accent' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  serif: 'SourceSerif4_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.serif, fontSize: 34, lineHeight: 40 },
  displaySmall: { fontFamily: fontFamilies.serif, fontSize: 24, lineHeight: 30 },
  metric: { fontFamily: fontFamilies.bold, fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  subtitle: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { control: 10, card: 14, hero: 16, sheet: 24, pill: 999 };
export const sizes = { touchTarget: 44, control: 52, tabBar: 62 };
export const shadows = {
  floating: '0 6px 16px #00000033',
  raised: '0 1px 3px #0000001F',
};

/** Caps the font scale of labels inside controls that cannot grow wider. */
export const COMPACT_FONT_SCALE = 1.2;

/** Below this window height, screens drop decoration to keep their main action in view. */
export const COMPACT_HEIGHT = 700;
