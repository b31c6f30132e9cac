/** Every colour, font size, spacing and radius of the app. LOOK.md explains their use. */

const lightColors = {
  background: '#FAF7F2',
  surface: '#FFFDF8',
  surfaceVariant: '#F5EFE6',
  outline: '#E8DFD3',
  /** Border of unchecked controls, which need a contrast of 3:1. */
  outlineStrong: '#8F8274',
  text: '#2C241C',
  textSecondary: '#6B5E52',
  primary: '#7A1F2B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F5E8EA',
  /** For fills and icons only: its contrast is too low for text. */
  accent: '#D8901F',
  onAccent: '#2C241C',
  success: '#1B6B3A',
  successContainer: '#EAF5EE',
  warning: '#7A4B00',
  warningContainer: '#FFF1D6',
  error: '#9B1C1C',
  errorContainer: '#F8E8E8',
  inverseSurface: '#2C241C',
  onInverseSurface: '#FAF7F2',
  inversePrimary: '#E9B3BB',
  onAppIcon: '#FFFFFF',
  backdrop: 'rgba(44, 36, 28, 0.45)',
  cardShadow: 'rgba(44, 36, 28, 0.05)',
  floatingShadow: 'rgba(44, 36, 28, 0.18)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0B0D10',
  surface: '#13161B',
  surfaceVariant: '#1A1E25',
  outline: '#2A2E35',
  outlineStrong: '#767A82',
  text: '#E0E0E1',
  textSecondary: '#A1A2A4',
  primary: '#D28994',
  onPrimary: '#13161B',
  primaryContainer: '#302229',
  accent: '#D2B889',
  onAccent: '#13161B',
  success: '#7FD8A4',
  successContainer: '#12241A',
  warning: '#E2BA70',
  warningContainer: '#2B2011',
  error: '#E57B85',
  errorContainer: '#2C1417',
  inverseSurface: '#363B45',
  onInverseSurface: '#F4F4F5',
  inversePrimary: '#E9B3BB',
  onAppIcon: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  cardShadow: 'rgba(0, 0, 0, 0)',
  floatingShadow: 'rgba(0, 0, 0, 0.6)',
};

/** Backgrounds for apps without an icon. Each has a contrast of at least 4.5:1 with `onAppIcon`. */
export const appIconColors = [
  '#2F6F5E',
  '#B8521A',
  '#3B5BA5',
  '#567A26',
  '#6B4C9A',
  '#1F6C8A',
  '#A23B62',
  '#86621B',
] as const;

/** Android selects a bundled font by family name, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.semibold, fontSize: 44, lineHeight: 56 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 26, lineHeight: 34 },
  section: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 28 },
  cardTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 10, lineHeight: 14 },
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 8, control: 14, card: 20, sheet: 28, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 48,
  mainButton: 54,
  input: 52,
  iconSmall: 16,
  icon: 20,

  tabBar: 70,
  /** Height that the floating tab bar covers above the bottom inset, raised button included. */
  tabBarClearance: 112,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.5 } as const;

/** The meaning that a chip, notice or icon tile conveys by colour. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

export const toneColors = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<Tone, { foreground: ColorName; background: ColorName }>;

function createTheme(scheme: 'light' | 'dark', colors: Colors) {
  const shadows = {
    card: `0 4px 14px ${colors.cardShadow}`,
    floating: `0 8px 24px ${colors.floatingShadow}`,
  };
  return { scheme, colors, shadows };
}

export const themes = {
  light: createTheme('light', lightColors),
  dark: createTheme('dark', darkColors),
};

export type Theme = ReturnType<typeof createTheme>;
