export const colors = {
  background: '#0a0a0a',
  glow: '#0b1b23',
  panel: '#141414',
  card: '#1c1c1c',
  raised: '#242424',
  control: '#2a2a2a',
  track: '#3f3f3f',
  border: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  /** Controls that float over the picture, where blur cannot sample the SurfaceView. */
  floating: 'rgba(18, 18, 18, 0.97)',

  primary: '#ffffff',
  secondary: 'rgba(255, 255, 255, 0.7)',
  muted: 'rgba(255, 255, 255, 0.6)',

  'accent-fill': '#0ea5e9',
  'on-accent': '#04141c',
  accent: '#38bdf8',
  'accent-tint': 'rgba(14, 165, 233, 0.13)',
  success: '#4ade80',
  'success-tint': 'rgba(34, 197, 94, 0.13)',
  warning: '#fbbf24',
  'warning-tint': 'rgba(245, 158, 11, 0.13)',
  error: '#f87171',
  'error-tint': 'rgba(239, 68, 68, 0.13)',
} as const;

export type ColorName = keyof typeof colors;

export const illustrationColors = {
  wallpaperStart: '#1e3a8a',
  wallpaperMiddle: '#0284c7',
  wallpaperEnd: '#22d3ee',
  paper: '#f8fafc',
  paperDetail: '#cbd5e1',
  ink: '#0369a1',
  bezel: '#525252',
} as const;

/** Android needs one family per weight. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** In dp. */
export const typeScale = {
  display: { fontSize: 40, lineHeight: 48, letterSpacing: -0.5 },
  title: { fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  heading: { fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
  subheading: { fontSize: 18, lineHeight: 24, letterSpacing: 0 },
  body: { fontSize: 16, lineHeight: 23, letterSpacing: 0 },
  caption: { fontSize: 14, lineHeight: 20, letterSpacing: 0 },
  small: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
  label: { fontSize: 12, lineHeight: 16, letterSpacing: 0.8 },
} as const;

/** In dp. */
export const radii = { badge: 8, button: 12, tile: 14, card: 16, panel: 24 } as const;

export const GRID_DP = 4;

export const motion = { pressMs: 150, entranceMs: 240, pulseMs: 1400 } as const;
