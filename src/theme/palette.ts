export const darkPalette = {
  page: '#0a0b14',
  surface: '#111320',
  control: '#1a1d2e',
  border: '#23263f',
  borderStrong: '#3b4063',
  text: '#e2e8f0',
  textSecondary: '#94a3b8',
  accent: '#818cf8',
  accentTint: '#1d1f3f',
  accentFill: '#4f46e5',
  success: '#34d399',
  successTint: '#122b29',
  successFill: '#047857',
  warning: '#fbbf24',
  warningTint: '#2b2417',
  danger: '#f87171',
  dangerTint: '#2f1a22',
  dangerFill: '#b91c1c',
  /** Text and icons on any fill colour, on a scrim and on a photo. */
  onFill: '#ffffff',
  scrim: 'rgba(4, 5, 12, 0.66)',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

export const lightPalette: Palette = {
  ...darkPalette,
  page: '#f8f8fd',
  surface: '#ffffff',
  control: '#e9e9f4',
  border: '#e5e7eb',
  borderStrong: '#c7cad8',
  text: '#1a1b2e',
  textSecondary: '#5b6472',
  accent: '#4f46e5',
  accentTint: '#ecebfd',
  success: '#047857',
  successTint: '#e3f8ee',
  warning: '#b45309',
  warningTint: '#fff6dd',
  danger: '#b91c1c',
  dangerTint: '#fdecec',
};

/** The camera and the photo viewer are black in both themes, so that nothing tints the photo. */
export const mediaPalette: Palette = { ...darkPalette, page: '#000000', surface: '#000000' };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'control' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};

/** A licence plate looks the same in both themes. */
export const plateColors = { background: '#ffffff', ink: '#111111' };
