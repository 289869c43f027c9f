export const colors = {
  page: '#F8F9FA',
  card: '#FFFFFF',
  border: '#E5E5EA',
  inputBorder: '#8E8E93',
  divider: '#F0F0F0',
  control: '#EFEFF4',
  text: '#1A1A1A',
  textSecondary: '#666666',
  disabled: '#AEAEB2',
  accent: '#0066D6',
  accentSoft: '#E3F2FD',
  onAccent: '#FFFFFF',
  gps: '#007AFF',
  snap: '#C2185B',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  photoBackground: '#000000',
  transparent: 'transparent',
} as const;

export const tones = {
  success: { color: '#1E7B34', background: '#E8F5E8' },
  info: { color: colors.accent, background: colors.accentSoft },
  warning: { color: '#9A5800', background: '#FFF3E0' },
  error: { color: '#C62828', background: '#FFEBEE' },
  neutral: { color: colors.textSecondary, background: colors.control },
} as const;

export type Tone = keyof typeof tones;

export const layerColors = {
  red: '#D84315',
  orange: '#EF7C00',
  yellow: '#C99700',
  green: '#2E7D32',
  teal: '#00838F',
  purple: '#7B3FC4',
  pink: '#D81B74',
  brown: '#795548',
} as const;

/** The sign-in screen's map drawing and the Google logo on its button. */
export const artworkColors = {
  land: '#F0EEE9',
  park: '#DFEBD0',
  water: '#C3DDF2',
  building: '#E0DAD3',
  streetCasing: '#DDD9D2',
  googleBlue: '#4285F4',
  googleGreen: '#34A853',
  googleYellow: '#FBBC05',
  googleRed: '#EA4335',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { input: 8, card: 12, sheet: 20, pill: 999 } as const;

export const TOUCH_TARGET = 48;

export const INPUT_HEIGHT = 52;

/** Four tiles fit a row on a 360 dp screen. */
export const PHOTO_TILE_SIZE = 76;

export const PRESSED_OPACITY = 0.65;

export const textStyles = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  subtitle: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.2)' },
  sheet: { boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.14)' },
} as const;

/** Returns `color`, given as `#RRGGBB`, with an alpha channel for `opacity` between 0 and 1. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}
