import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/themes';
import { RADIUS, ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { formatInstant } from '@/lib/format';
import type { SubjectIconName } from '@/lib/icons';
import { SubjectIcon } from '../ui/Icon';
import { Typography } from '../ui/Typography';

interface TimelineRowProps {
  at: string;
  heading: string | undefined;
  icon: SubjectIconName;
  tone: Tone;
  children: ReactNode;
}

const NODE_SIZE = 34;

export function TimelineRow({ at, heading, icon, tone, children }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const { foreground, background } = useTheme().tones[tone];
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
        <View style={styles.rail}>
          <View style={styles.line} />
          <View style={[styles.node, { borderColor: foreground, backgroundColor: background }]}>
            <SubjectIcon name={icon} tone={tone} size={17} />
          </View>
        </View>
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
  rail: { alignItems: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1.5, backgroundColor: colors.border },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    marginTop: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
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
