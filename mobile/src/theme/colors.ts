export const colors = {
  screen: '#1C242B',
  card: '#27323A',
  raised: '#34414B',
  /** Borders of controls; never text. */
  outline: '#7B8A95',
  scrim: 'rgba(10, 14, 17, 0.6)',

  text: '#FBF6EA',
  textSecondary: '#B4C0C8',
  onAccent: '#1C242B',

  accent: '#FFA53D',
  accentGradientEnd: '#FF8A3D',
  success: '#5EDC9A',
  error: '#FF8A8F',
  info: '#7CC4FF',
  reward: '#C9A7FF',

  /** Opaque surfaces for text in the colour of the same name. */
  accentTint: '#40392E',
  successTint: '#2C4344',
  errorTint: '#40343B',
  infoTint: '#2B3E4D',
  rewardTint: '#38394D',
} as const;

export type ColorName = keyof typeof colors;
export type Tone = 'accent' | 'success' | 'error' | 'info' | 'reward';

export const accentGradient = [colors.accent, colors.accentGradientEnd] as const;

/** Identify crew-mates in avatars, bars and graphs. The viewer always has the accent. */
export const memberColors = [
  colors.info,
  colors.reward,
  colors.success,
  '#FFD45E',
  '#FF9EC4',
  '#5EDCD2',
  '#B9E06B',
  '#A5B4FF',
] as const;
