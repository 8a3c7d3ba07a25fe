import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    gap: ROW_GAP,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
