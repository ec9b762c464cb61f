const lightColors = {
  background: '#FDFBF7',
  card: '#FAF7F2',
  band: '#EDE8DE',
  hero: '#D8CDBE',
  /** Chips and buttons on a hero card. */
  heroControl: '#C9BDAC',
  border: '#E7DED1',
  text: '#1A1A1A',
  secondaryText: '#5A5248',
  accent: '#2D2926',
  onAccent: '#FFFFFF',
  tabBar: '#F5F0E8',
  tabPill: '#DED6CC',
  /** Ornaments and icons only: too little contrast for text. */
  gold: '#A98420',
  /** Ornaments and icons only: too little contrast for text. */
  flame: '#E86A33',
  highlight: '#F2DFA0',
  danger: '#A3281E',
  backdrop: 'rgba(23, 19, 15, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#17130F',
  card: '#211C17',
  band: '#2A241D',
  hero: '#3A3028',
  heroControl: '#4E4339',
  border: '#40372F',
  text: '#F1E9DC',
  secondaryText: '#C2B9AC',
  accent: '#D8CCBA',
  onAccent: '#17130F',
  tabBar: '#1C1712',
  tabPill: '#3A3128',
  gold: '#C9A02A',
  flame: '#FF7F45',
  highlight: '#57461A',
  danger: '#F2A097',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const palettes: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { hero: 28, card: 22, option: 18, round: 999 } as const;
export const shadows = {
  card: '0 6px 18px rgba(93, 74, 55, 0.07)',
  raised: '0 12px 28px rgba(93, 74, 55, 0.16)',
} as const;
export const durations = { fast: 150, normal: 250 } as const;

export const SCREEN_MARGIN = spacing.xl;
export const MIN_TARGET_SIZE = 44;
