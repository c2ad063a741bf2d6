export type ThemeMode = 'light' | 'dark';

const lightColors = {
  page: '#f5f5f5',
  card: '#ffffff',
  dialog: '#ffffff',
  input: '#f5f5f5',
  divider: '#e0e0e0',
  inputOutline: '#8e8e8e',
  text: '#333333',
  secondaryText: '#6b6b6b',
  /** Background for onPrimary content. Use primary for blue text and icons. */
  primaryFill: '#1976d2',
  onPrimary: '#ffffff',
  primary: '#176cc1',
  primaryTint: '#e8f1fb',
  switchTrack: '#8cbae8',
  error: '#d4190c',
  errorFill: '#d4190c',
  errorTint: '#fdf0ef',
  success: '#357937',
  successTint: '#edf6ed',
  warning: '#9b5c00',
  warningTint: '#fff4e3',
  offlineBanner: '#ff9800',
  onOfflineBanner: '#121212',
  toast: '#333333',
  onToast: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  /** Identical in both modes: QR codes, the camera preview and the image viewer. */
  black: '#000000',
  white: '#ffffff',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  page: '#121212',
  card: '#1e1e1e',
  dialog: '#2c2c2c',
  input: '#383838',
  divider: '#383838',
  inputOutline: '#757575',
  text: '#e0e0e0',
  secondaryText: '#a1a1a1',
  primary: '#5ea5ec',
  primaryTint: '#1c2d3f',
  error: '#f77c72',
  errorTint: '#3a2321',
  success: '#54b558',
  successTint: '#1f3020',
  warning: '#ff9800',
  warningTint: '#382a15',
  toast: '#e0e0e0',
  onToast: '#121212',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const colorsByMode: Record<ThemeMode, Colors> = {
  light: lightColors,
  dark: darkColors,
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** Each foreground has a contrast ratio of at least 4.5 on its background. */
export const toneColors: Record<
  Tone,
  {foreground: ColorName; background: ColorName}
> = {
  neutral: {foreground: 'secondaryText', background: 'input'},
  primary: {foreground: 'primary', background: 'primaryTint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  error: {foreground: 'error', background: 'errorTint'},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20} as const;
export const radii = {card: 10, row: 8, button: 8, chip: 18} as const;
export const fontSizes = {
  caption: 12,
  body: 14,
  label: 16,
  title: 18,
  heading: 20,
} as const;
export const opacities = {pressed: 0.6, disabled: 0.45} as const;
export const sizes = {
  touchTarget: 44,
  floatingButton: 56,
  dialogWidth: 440,
  readableWidth: 680,
  wideContentWidth: 1120,
  wideLayoutBreakpoint: 900,
} as const;
