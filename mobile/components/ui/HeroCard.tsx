import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { Decoration } from './Decoration';
import { Gradient, type GradientProps } from './Gradient';
import { SubjectIcon } from './Icon';
import { Typography } from './Typography';

export function HeroCard({ children, style, gradient, ...viewProps }: GradientProps): ReactNode {
  const styles = useStyles();
  return (
    <Gradient {...viewProps} gradient={gradient} style={[styles.card, style]}>
      <Decoration>
        <View style={styles.watermark}>
          <SubjectIcon name="paw" size={132} color="heroDecoration" />
        </View>
      </Decoration>
      {gradient !== 'memorial' && <View style={styles.trim} />}
      {children}
    </Gradient>
  );
}

/** A translucent fact on a hero card; tiles in a row share its width. */
export function HeroTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={useStyles().tile}>
      <Typography variant="overline" color="onHero" isCentered>
        {label}
      </Typography>
      <Typography variant="strong" color="onHero" isCentered>
        {value}
      </Typography>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: ROW_GAP, padding: SPACING.md, borderRadius: RADIUS.card, overflow: 'hidden' },
  trim: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.heroTrim,
    pointerEvents: 'none',
  },
  watermark: {
    position: 'absolute',
    top: -18,
    right: -14,
    transform: [{ rotate: '18deg' }],
    pointerEvents: 'none',
  },
  tile: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.heroTile,
  },
}));
