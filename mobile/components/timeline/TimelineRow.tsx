import { memo, type ReactNode } from 'react';
import type { Tone } from '@/constants/themes';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { formatInstant } from '@/lib/format';
import type { SubjectIconName } from '@/lib/icons';
import { PlainView } from '../plain/PlainView';
import { Typography } from '../ui/Typography';
import { NODE_SIZE, TimelineNode } from './TimelineNode';

interface TimelineRowProps {
  at: string;
  icon: SubjectIconName;
  tone: Tone;
  children: ReactNode;
}

const TIME_WIDTH = 50;
const COLUMN_GAP = 6;
const LINE_WIDTH = 1.5;

const TimelineLine = memo(function TimelineLine(): ReactNode {
  return <PlainView style={useStyles().line} />;
});

export function TimelineRow({ at, icon, tone, children }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  return (
    <PlainView style={styles.row}>
      <Typography variant="small" color="muted" style={styles.time}>
        {formatInstant(at, 'time')}
      </Typography>
      <TimelineLine />
      <TimelineNode icon={icon} tone={tone} />
      <PlainView testID="timeline-entry" style={styles.card}>
        {children}
      </PlainView>
    </PlainView>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: COLUMN_GAP,
    // A browser moves a transformed row without repainting it when an entry is added above.
    transform: [{ translateY: 0 }],
  },
  time: { width: TIME_WIDTH, paddingTop: 24, textAlign: 'right' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: TIME_WIDTH + COLUMN_GAP + (NODE_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
    backgroundColor: colors.border,
  },
  card: {
    flex: 1,
    gap: SPACING.xs,
    marginVertical: SPACING.xs,
    paddingHorizontal: ROW_GAP,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
