export const LIGHT_COLORS = {
  background: '#F3F6FA',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEF4',
  readerBackground: '#FCF9F2',
  divider: '#DDE3EB',
  text: '#121A24',
  textSecondary: '#566273',
  accent: '#0A7566',
  onAccent: '#FFFFFF',
  accentTint: '#DFF3EF',
  highlight: '#8A5A00',
  highlightTint: '#FBF1DA',
  error: '#A3273B',
  errorTint: '#FBE7EA',
  birth: '#8A5A00',
  birthTint: '#FBF1DA',
  martyrdom: '#A3273B',
  martyrdomTint: '#FBE7EA',
  onGradient: '#FFFFFF',
  gold: '#FFEBB0',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0A0D11',
  surface: '#171C22',
  surfaceMuted: '#11161B',
  readerBackground: '#0F1317',
  divider: '#29313A',
  text: '#F2F5F8',
  textSecondary: '#A3AEBB',
  accent: '#4FD6BD',
  onAccent: '#05231E',
  accentTint: '#12332E',
  highlight: '#E9C46A',
  highlightTint: '#332A12',
  error: '#FF9AA8',
  errorTint: '#3A1A20',
  birth: '#E9C46A',
  birthTint: '#332A12',
  martyrdom: '#FF9AA8',
  martyrdomTint: '#3A1A20',
  onGradient: '#FFFFFF',
  gold: '#FFEBB0',
};

/** A colour that has a tint to stand on. */
export type Tone = 'accent' | 'highlight' | 'error' | 'birth' | 'martyrdom';

/** The same in both themes. Text on them is `onGradient` or `gold`. */
export const GRADIENTS = {
  day: ['#075E54', '#0C7D70'],
  night: ['#101A40', '#2A2C62'],
  twilight: ['#101A40', '#3D3470', '#8E4A55'],
  indigo: ['#18204A', '#3D3470'],
  crimson: ['#4F1622', '#8C2A3C'],
} as const;

export type GradientName = keyof typeof GRADIENTS;

export const TRANSLUCENT_WHITE = 'rgba(255, 255, 255, 0.2)';
export const SCRIM = 'rgba(5, 10, 18, 0.55)';
export const NIGHT_SILHOUETTE = '#0A0E24';
