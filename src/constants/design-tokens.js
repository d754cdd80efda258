const BRAND_COLORS = {
  accent: '#fbbf24',
  onAccent: '#0b1f4d',
  onHeader: '#ffffff',
  onHeaderSecondary: '#c7d4f2',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  headerRing: 'rgba(255, 255, 255, 0.07)',
  successOnHeader: '#34d399',
  errorOnHeader: '#fca5a5',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#f5f7fb',
  surface: '#ffffff',
  border: '#e2e8f0',
  inputBorder: '#8494ad',
  text: '#0f172a',
  textSecondary: '#556379',
  header: '#0b1f4d',
  primary: '#1d4ed8',
  onPrimary: '#ffffff',
  primarySurface: '#e9f0ff',
  success: '#047857',
  successSurface: '#d9f7e8',
  warning: '#92400e',
  warningSurface: '#fef3c7',
  error: '#b91c1c',
  errorSurface: '#fee2e2',
  rose: '#9d174d',
  roseSurface: '#fce7f3',
  neutral: '#475569',
  neutralSurface: '#e8edf5',
  scrim: 'rgba(6, 16, 46, 0.62)',
};

export const DARK_COLORS = {
  ...BRAND_COLORS,
  background: '#080f1f',
  surface: '#121c33',
  border: '#22304f',
  inputBorder: '#5b6d91',
  text: '#f1f5f9',
  textSecondary: '#9fb0c9',
  header: '#0e2257',
  primary: '#8fb3ff',
  onPrimary: '#0b1f4d',
  primarySurface: '#1a2a52',
  success: '#4ade9d',
  successSurface: '#0d3528',
  warning: '#fcd34d',
  warningSurface: '#3a2c0a',
  error: '#fca5a5',
  errorSurface: '#3f1518',
  rose: '#f9a8d4',
  roseSurface: '#43162f',
  neutral: '#b8c5d9',
  neutralSurface: '#22304f',
  scrim: 'rgba(0, 0, 0, 0.72)',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 14, card: 16, sheet: 24, pill: 999 };
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET = 48;
export const DISABLED_OPACITY = 0.4;

// Android selects a custom font's weight by family name, so no style sets fontWeight.
export const FONTS = {
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
};

export const TEXT_VARIANTS = {
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21 },
  title: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 23 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28 },
  display: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32 },
  hero: { fontFamily: FONTS.extraBold, fontSize: 38, lineHeight: 46 },
};
