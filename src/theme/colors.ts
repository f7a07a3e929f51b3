export const LIGHT_COLORS = {
  primary: '#1646E8',
  onPrimary: '#FFFFFF',
  primaryText: '#1646E8',
  primaryContainer: '#EAF0FF',
  background: '#F2F4F7',
  surface: '#FFFFFF',
  onSurface: '#111827',
  onSurfaceVariant: '#566173',
  outline: '#C5CCD8',
  outlineVariant: '#E1E5EC',
  success: '#146C3C',
  successContainer: '#E3F5EA',
  warning: '#8F4506',
  warningContainer: '#FFF1D6',
  danger: '#B4231C',
  dangerContainer: '#FDEAE8',
  neutral: '#4B5563',
  neutralContainer: '#ECEFF3',
  accent: '#FFC53D',
  onAccent: '#0E1F4D',
  scrim: 'rgba(11, 16, 26, 0.55)',

  // The summary card, and what is drawn on it.
  surfaceInverse: '#0E1F4D',
  onInverse: '#FFFFFF',
  onInverseVariant: '#BCC8EA',
  inverseContainer: 'rgba(255, 255, 255, 0.15)',
  inversePrimary: '#9FB6FF',
  inverseSuccess: '#5EDB98',
  inverseDanger: '#FF9D95',
  inverseNeutral: '#8C9BC7',

  // Solid shapes: progress bars, map markers and counters.
  successFill: '#1A8547',
  warningFill: '#F2A922',
  dangerFill: '#D3271F',
  neutralFill: '#6B7587',

  snackbar: '#111827',
  photoOverlay: 'rgba(17, 24, 39, 0.78)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  primary: '#3462F5',
  primaryText: '#9FB6FF',
  primaryContainer: '#1B2850',
  background: '#0B101A',
  surface: '#161D2B',
  onSurface: '#F3F5F9',
  onSurfaceVariant: '#A3AEC1',
  outline: '#46536C',
  outlineVariant: '#283246',
  success: '#74DBA0',
  successContainer: '#12301F',
  warning: '#F6C167',
  warningContainer: '#382A0E',
  danger: '#FF9D95',
  dangerContainer: '#3D1715',
  neutral: '#BAC3D2',
  neutralContainer: '#242D3E',
  scrim: 'rgba(0, 0, 0, 0.65)',
  surfaceInverse: '#17295F',
  snackbar: '#313C52',
};

export type StatusVariant = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const STATUS_COLORS: Record<StatusVariant, ColorPair> = {
  primary: { foreground: 'primaryText', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  neutral: { foreground: 'neutral', background: 'neutralContainer' },
};
