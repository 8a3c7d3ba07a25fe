import type { ReactNode } from 'react';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { PlainView } from '../plain/PlainView';
import { Typography } from '../ui/Typography';

interface FigureRowProps {
  label: string;
  caption?: string;
  value?: string;
  isTotal?: boolean;
  /** Shown after the value. */
  children?: ReactNode;
}

/** One line of a table inside a card or a sheet. */
export function FigureRow({ label, caption, value, isTotal, children }: FigureRowProps): ReactNode {
  const styles = useStyles();
  return (
    <PlainView style={[styles.row, isTotal && styles.total]}>
      <PlainView style={styles.labels}>
        <Typography variant={isTotal ? 'strong' : 'body'}>{label}</Typography>
        {caption ? (
          <Typography variant="caption" color="muted">
            {caption}
          </Typography>
        ) : null}
      </PlainView>
      {value ? <Typography variant="strong">{value}</Typography> : null}
      {children}
    </PlainView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: ROW_GAP },
  labels: { flex: 1 },
  total: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
