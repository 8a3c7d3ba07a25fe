/** A subject has one colour everywhere. */
export type Tone =
  'brand' | 'food' | 'measure' | 'medicine' | 'care' | 'vaccine' | 'neutral' | 'warning' | 'danger';

type Gradient = readonly [string, string];

const LIGHT_COLORS = {
  page: '#F1F7F1',
  surface: '#FFFFFF',
  text: '#212121',
  muted: '#616161',
  heading: '#1A2B4E',
  /** The fill of buttons and selected chips. */
  brand: '#2E7D32',
  onBrand: '#FFFFFF',
  /** The brand colour as text or an icon on `page`, `surface` or `tint`. */
  accent: '#256B29',
  tint: '#DDEEDF',
  error: '#C62828',
  onError: '#FFFFFF',
  border: '#E2E5EA',
  input: '#F8F9FB',
  placeholder: '#6B7280',
  track: '#ECEEF1',
  tabIcon: '#64748B',
  onHero: '#FFFFFF',
  heroTile: 'rgba(0, 0, 0, 0.16)',
  heroLine: 'rgba(255, 255, 255, 0.24)',
  heroDecoration: 'rgba(255, 255, 255, 0.06)',
  heroTrim: 'transparent',
  scrim: 'rgba(15, 23, 42, 0.6)',
  viewer: '#000000',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, { foreground: string; background: string }>;
  gradients: Record<'hero' | 'memorial' | 'premium', Gradient>;
  /** Distinguishable fills for the series or slices of a chart. */
  chartColors: readonly string[];
  shadows: Record<'card' | 'raised', string>;
}

const GRADIENTS = {
  hero: ['#1B5E20', '#2E7D32'],
  memorial: ['#111111', '#333333'],
  premium: ['#0E3821', '#267343'],
} as const;
const GOLD = '#D4A017';

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    brand: { foreground: '#256B29', background: '#DDEEDF' },
    food: { foreground: '#B45309', background: '#FEF3C7' },
    measure: { foreground: '#1D4ED8', background: '#DBEAFE' },
    medicine: { foreground: '#9333EA', background: '#F3E8FF' },
    care: { foreground: '#0F766E', background: '#CCFBF1' },
    vaccine: { foreground: '#BE185D', background: '#FCE7F3' },
    neutral: { foreground: '#475569', background: '#ECEEF1' },
    warning: { foreground: '#9A3412', background: '#FFEDD5' },
    danger: { foreground: '#C62828', background: '#FFEBEE' },
  },
  gradients: GRADIENTS,
  chartColors: ['#2E7D32', '#1D4ED8', '#D97706', '#9333EA', '#0D9488', '#BE185D', '#78350F', '#64748B'],
  shadows: { card: '0 2px 8px rgba(26, 43, 78, 0.06)', raised: '0 6px 18px rgba(27, 94, 32, 0.2)' },
};

const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    page: '#0E1511',
    surface: '#19231D',
    text: '#ECF2ED',
    muted: '#A7B5AB',
    heading: '#ECF2ED',
    brand: '#6FCB77',
    onBrand: '#08200C',
    accent: '#86D68D',
    tint: '#1E3524',
    error: '#FF9C94',
    onError: '#3A0906',
    border: '#314037',
    input: '#121A15',
    placeholder: '#8E9C92',
    track: '#27332B',
    tabIcon: '#9AA9B4',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    brand: { foreground: '#86D68D', background: '#1E3524' },
    food: { foreground: '#FCD34D', background: '#3D2E0C' },
    measure: { foreground: '#93C5FD', background: '#172B4D' },
    medicine: { foreground: '#D8B4FE', background: '#35204D' },
    care: { foreground: '#5EEAD4', background: '#0F3733' },
    vaccine: { foreground: '#F9A8D4', background: '#471B31' },
    neutral: { foreground: '#C3CED8', background: '#27332B' },
    warning: { foreground: '#FDBA74', background: '#42250F' },
    danger: { foreground: '#FF9C94', background: '#431A18' },
  },
  chartColors: ['#6FCB77', '#7FB3FA', '#FBBF24', '#C99BFB', '#4FD8C4', '#F490C1', '#D6A77A', '#9AA9B4'],
  gradients: { ...GRADIENTS, hero: ['#123F18', '#22612A'], memorial: ['#4A4A4A', '#6B6B6B'] },
  shadows: { card: '0 2px 8px rgba(0, 0, 0, 0.25)', raised: '0 6px 18px rgba(0, 0, 0, 0.45)' },
};

function addPremiumTrim(theme: Theme, colors: Partial<Theme['colors']>): Theme {
  return {
    ...theme,
    colors: { ...theme.colors, brand: GOLD, onBrand: '#241A00', heroTrim: GOLD, ...colors },
    gradients: { ...theme.gradients, hero: GRADIENTS.premium },
  };
}

export const THEMES = {
  free: { light: LIGHT_THEME, dark: DARK_THEME },
  premium: {
    light: addPremiumTrim(LIGHT_THEME, { accent: '#7D5B00', tint: '#F8ECC2' }),
    dark: addPremiumTrim(DARK_THEME, { accent: '#EBC65B', tint: '#362C0F' }),
  },
};
