import { THEMES } from './themes';

const { colors, tones, gradients } = THEMES.free.light;

/** Exported cards and the vet report look the same in every theme. */
export const PRINT_COLORS = {
  paper: colors.surface,
  mint: colors.page,
  text: colors.text,
  muted: colors.muted,
  heading: colors.heading,
  border: colors.border,
  green: gradients.hero[0],
  greenTint: colors.tint,
  red: colors.error,
  decoration: 'rgba(255, 255, 255, 0.12)',
  cream: '#FFFBF0',
  gold: '#D4A017',
  goldText: '#7D5B00',
  goldTint: '#F8ECC2',
};

export const PRINT_TONES = tones;
