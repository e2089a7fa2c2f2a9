/** The same in both schemes. */
const FIXED_COLORS = {
  /** The gradient of the main button and the logo. */
  brand: '#FFA53D',
  brandEnd: '#FF8A3D',
  /** Text on `brand`, `paper` and the light colours of artwork. */
  ink: '#1C242B',
  paper: '#FBF6EA',
};

const dark = {
  ...FIXED_COLORS,
  screen: '#1C242B',
  card: '#27323A',
  raised: '#34414B',
  /** Borders of controls; never text. */
  outline: '#7B8A95',
  scrim: 'rgba(10, 14, 17, 0.6)',

  text: '#FBF6EA',
  textSecondary: '#B4C0C8',
  /** Text on a fill of any tone or member colour. */
  onAccent: '#1C242B',

  accent: '#FFA53D',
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
};

export type Palette = Readonly<typeof dark>;
export type ColorName = keyof Palette;
export type Tone = 'accent' | 'success' | 'error' | 'info' | 'reward';
export type Scheme = 'dark' | 'light';

const light: Palette = {
  ...FIXED_COLORS,
  screen: '#F7F4EE',
  card: '#FFFFFF',
  raised: '#EBE7DE',
  outline: '#7B8790',
  scrim: 'rgba(28, 36, 43, 0.4)',

  text: '#1C242B',
  textSecondary: '#55626C',
  onAccent: '#FFFFFF',

  accent: '#AD4500',
  success: '#0B7043',
  error: '#B92530',
  info: '#0F62AD',
  reward: '#6F3FC9',

  accentTint: '#FFEBD3',
  successTint: '#DDF4E6',
  errorTint: '#FDE6E6',
  infoTint: '#E0EFFC',
  rewardTint: '#EFE7FD',
};

export const palettes: Record<Scheme, Palette> = { dark, light };

export const brandGradient = [FIXED_COLORS.brand, FIXED_COLORS.brandEnd] as const;

/** Identify crew-mates in avatars, bars and graphs. The viewer always has the accent. */
export const memberColors: Record<Scheme, readonly string[]> = {
  dark: [
    dark.info,
    dark.reward,
    dark.success,
    '#FFD45E',
    '#FF9EC4',
    '#5EDCD2',
    '#B9E06B',
    '#A5B4FF',
  ],
  light: [
    light.info,
    light.reward,
    light.success,
    '#7D6000',
    '#B32468',
    '#066E6B',
    '#4C6B0A',
    '#4350C4',
  ],
};
