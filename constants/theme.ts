/** Colors of surfaces that are dark or red in both themes, and of what is drawn on them. */
const FIXED_COLORS = {
  banner: '#06302C',
  bannerSecondary: '#0B4A44',
  onBanner: '#FFFFFF',
  onBannerSecondary: '#BFDCD8',
  onBannerAccent: '#6FF0E4',
  sos: '#C81E1E',
  emergency: '#B71515',
  emergencyContainer: '#8F1010',
  emergencyHeld: '#5C0808',
  onEmergency: '#FFFFFF',
  accent: '#09B8A9',
  scrim: '#000000',
};

const DAY_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFFFF',
  surface: '#F4F7F6',
  card: '#FFFFFF',
  track: '#EFF3F2',
  border: '#D9E0DF',
  inputBorder: '#7F8C8A',
  text: '#101B1A',
  textSecondary: '#566362',
  textPassed: '#6A7775',
  primary: '#007A70',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF6F2',
  gradientStart: '#00857A',
  gradientEnd: '#00635B',
  success: '#15722B',
  successContainer: '#E1F6E5',
  warning: '#8A5300',
  warningContainer: '#FFF1D6',
  info: '#1F4FD0',
  infoContainer: '#E6ECFF',
  error: '#C81E1E',
  errorContainer: '#FDE8E8',
};

export type ThemeColors = typeof DAY_COLORS;
export type ColorName = keyof ThemeColors;

const NIGHT_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  background: '#0B1413',
  surface: '#162322',
  card: '#162322',
  track: '#2A3B39',
  border: '#2A3B39',
  inputBorder: '#667A77',
  text: '#EEF6F5',
  textSecondary: '#9FB1AF',
  textPassed: '#74817F',
  primary: '#2ED9C9',
  onPrimary: '#04211E',
  primaryContainer: '#0F3833',
  gradientStart: '#3FE9DB',
  gradientEnd: '#09B8A9',
  success: '#8FE3A0',
  successContainer: '#12301A',
  warning: '#F9D08D',
  warningContainer: '#3A2A0A',
  info: '#AEBEFF',
  infoContainer: '#18224A',
  error: '#FF8A80',
  errorContainer: '#3D1513',
};

export const COLORS = { day: DAY_COLORS, night: NIGHT_COLORS };
export type ThemeName = keyof typeof COLORS;
export type ThemeMode = ThemeName | 'auto';

/** The text and fill colors of each kind of status. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'track' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { fontSize: 40, lineHeight: 46, weight: 'bold' },
  hero: { fontSize: 34, lineHeight: 40, weight: 'bold' },
  headline: { fontSize: 28, lineHeight: 34, weight: 'bold' },
  titleLarge: { fontSize: 24, lineHeight: 30, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  subtitle: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  bodyLarge: { fontSize: 18, lineHeight: 24, weight: 'regular' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 19, weight: 'semibold' },
  caption: { fontSize: 14, lineHeight: 19, weight: 'regular' },
  small: { fontSize: 13, lineHeight: 17, weight: 'semibold' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const TEXT_SCALES = { standard: 1, large: 1.15, largest: 1.3 } as const;
export type TextSize = keyof typeof TEXT_SCALES;

export const SPACING = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;
export const RADII = { input: 8, card: 12, large: 16, sheet: 28 } as const;
export const TARGET_SIZES = { minimum: 48, button: 56, tripAction: 64, count: 80 } as const;
/** The shadow of a control that floats over the map. */
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.22)';

/** Forms and lists are centered at this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 640;
export const MAX_FORM_WIDTH = 480;
