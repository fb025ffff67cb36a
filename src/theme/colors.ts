export const lightColors = {
  background: '#F6F4EF',
  surface: '#FFFFFF',
  text: '#131A33',
  textSecondary: '#555C73',
  divider: '#E4E1D8',
  inputBorder: '#838898',
  accent: '#2440D0',
  onAccent: '#FFFFFF',
  accentTint: '#E8EBFC',
  hero: '#141F52',
  heroText: '#FFFFFF',
  heroAmount: '#A8F0CF',
  heroSecondary: '#C3CAEE',
  heroDivider: '#FFFFFF29',
  success: '#0B6143',
  successTint: '#DDF5E9',
  warning: '#7A4700',
  warningTint: '#FDEFD3',
  error: '#A11D2B',
  errorTint: '#FCE6E7',
  switchThumb: '#FFFFFF',
  scrim: '#0D112299',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0D1122',
  surface: '#181E36',
  text: '#F2F3F9',
  textSecondary: '#A9AFC6',
  divider: '#29304D',
  inputBorder: '#737B9C',
  accent: '#9DAEFF',
  onAccent: '#0D1122',
  accentTint: '#222B55',
  hero: '#202C73',
  heroText: '#FFFFFF',
  heroAmount: '#A8F0CF',
  heroSecondary: '#C3CAEE',
  heroDivider: '#FFFFFF29',
  success: '#8BE5BC',
  successTint: '#12362B',
  warning: '#FFD08A',
  warningTint: '#3B2C10',
  error: '#FFB3B8',
  errorTint: '#42171D',
  switchThumb: '#FFFFFF',
  scrim: '#000000B3',
};

/** Each tone pairs a foreground with the tint on which it is legible. */
export const tones = {
  neutral: { foreground: 'textSecondary', tint: 'divider' },
  accent: { foreground: 'accent', tint: 'accentTint' },
  success: { foreground: 'success', tint: 'successTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  error: { foreground: 'error', tint: 'errorTint' },
} as const satisfies Record<string, { foreground: ColorName; tint: ColorName }>;
export type Tone = keyof typeof tones;
