export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FCFDFF',
  /** The gradient at the top of a screen. */
  backgroundTint: '#EAF2FC',
  card: '#FFFFFF',
  /** A recessed surface: text fields, neutral chips and icon buttons. */
  inset: '#F1F5FB',
  border: '#E5EAF1',
  borderStrong: '#C9D2E0',
  /** The unfilled part of a ring or bar. */
  track: '#E2E6EE',
  scrim: 'rgba(8, 10, 15, 0.55)',
  text: '#080A0F',
  textSecondary: '#5D6673',
  /** A fill. Text on it is `onAccent`. */
  accent: '#0B6AEB',
  onAccent: '#FFFFFF',
  accentText: '#075FD1',
  accentTint: '#EAF4FF',
  success: '#20A67A',
  successText: '#0F6B4D',
  successTint: '#E9F8F2',
  warning: '#C58A1D',
  warningText: '#7A540E',
  warningTint: '#FFF7E6',
  danger: '#E24D4D',
  dangerText: '#9A2828',
  dangerTint: '#FFF0F0',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0A0B12',
  backgroundTint: '#14182B',
  card: '#1A1C26',
  inset: '#242733',
  border: '#2A2E3B',
  borderStrong: '#464C5C',
  track: '#303442',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#F0F1F3',
  textSecondary: '#A4A8B3',
  accent: '#3D90FF',
  onAccent: '#0A0B12',
  accentText: '#7FB4FF',
  accentTint: '#15243F',
  success: '#3CC495',
  successText: '#8FE0C2',
  successTint: '#142E29',
  warning: '#E8B04A',
  warningText: '#F2CF8A',
  warningTint: '#33291A',
  danger: '#F06A6A',
  dangerText: '#F7A9A7',
  dangerTint: '#371C22',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The gradient of a feature card, whose content uses the dark colours in both schemes. */
export const NAVY_GRADIENT = ['#14284D', '#070C16'] as const;

/** Monk Skin Tone scale, from tone 1 at index 0. Ellis Monk, 2019, CC BY 4.0. */
export const MONK_TONE_COLORS = [
  '#F6EDE4',
  '#F3E7DB',
  '#F7EAD0',
  '#EADABA',
  '#D7BD96',
  '#A07E56',
  '#825C43',
  '#604134',
  '#3A312A',
  '#292420',
] as const;

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** The fill of each tone, with the text colour that is readable on it. */
export const TONE_COLORS: Record<Tone, { fill: ColorName; text: ColorName }> = {
  neutral: { fill: 'inset', text: 'textSecondary' },
  accent: { fill: 'accentTint', text: 'accentText' },
  success: { fill: 'successTint', text: 'successText' },
  warning: { fill: 'warningTint', text: 'warningText' },
  danger: { fill: 'dangerTint', text: 'dangerText' },
};
