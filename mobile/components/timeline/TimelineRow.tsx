import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/themes';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { formatInstant } from '@/lib/format';
import type { SubjectIconName } from '@/lib/icons';
import { Typography } from '../ui/Typography';
import { TimelineRail } from './TimelineRail';

interface TimelineRowProps {
  at: string;
  heading: string | undefined;
  icon: SubjectIconName;
  tone: Tone;
  children: ReactNode;
}

export function TimelineRow({ at, heading, icon, tone, children }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {heading ? (
        <Typography role="heading" variant="strong" color="heading" style={styles.heading}>
          {heading}
        </Typography>
      ) : null}
      <View style={styles.row}>
        <Typography variant="small" color="muted" style={styles.time}>
          {formatInstant(at, 'time')}
        </Typography>
        <TimelineRail icon={icon} tone={tone} />
        <View testID="timeline-entry" style={styles.card}>
          {children}
        </View>
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  heading: { paddingTop: ROW_GAP, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', gap: 6 },
  time: { width: 50, paddingTop: 24, textAlign: 'right' },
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
