import { memo, type ReactNode } from 'react';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { PlainView } from '../plain/PlainView';
import { Decoration } from './Decoration';
import { Gradient, type GradientProps } from './Gradient';
import { SubjectIcon } from './Icon';
import { Typography } from './Typography';

const Watermark = memo(function Watermark(): ReactNode {
  return (
    <Decoration>
      <PlainView style={useStyles().watermark}>
        <SubjectIcon name="paw" size={132} color="heroDecoration" />
      </PlainView>
    </Decoration>
  );
});

export function HeroCard({ children, style, gradient, ...viewProps }: GradientProps): ReactNode {
  const styles = useStyles();
  return (
    <Gradient {...viewProps} gradient={gradient} style={[styles.card, style]}>
      <Watermark />
      {gradient !== 'memorial' && <PlainView style={styles.trim} />}
      {children}
    </Gradient>
  );
}

/** A translucent fact on a hero card; tiles in a row share its width. */
export function HeroTile({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <PlainView style={useStyles().tile}>
      <Typography variant="overline" color="onHero" isCentered>
        {label}
      </Typography>
      <Typography variant="strong" color="onHero" isCentered>
        {value}
      </Typography>
    </PlainView>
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
