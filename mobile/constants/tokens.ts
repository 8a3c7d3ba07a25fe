export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

/** The gap between rows, and the padding inside them. */
export const ROW_GAP = 12;

export const RADIUS = {
  xs: 4,
  sm: 8,
  md: 12,
  row: 14,
  lg: 16,
  tile: 18,
  card: 20,
  xl: 24,
  header: 26,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

/** Keeps content in a centred column on wide screens. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

/** Bottom padding that lets the end of a list scroll clear of a floating button. */
export const LIST_END_PADDING = 96;

export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  small: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

/** How far beyond the screen a list renders rows. FlashList's default on phones; in a browser it is twice this. */
export const LIST_DRAW_DISTANCE = 250;
