import type { ReactNode } from 'react';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { Column, Row } from '../ui/Layout';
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
    <Row gap={ROW_GAP} style={isTotal && styles.total}>
      <Column gap={0} isFlexible>
        <Typography variant={isTotal ? 'strong' : 'body'}>{label}</Typography>
        {caption ? (
          <Typography variant="caption" color="muted">
            {caption}
          </Typography>
        ) : null}
      </Column>
      {value ? <Typography variant="strong">{value}</Typography> : null}
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  total: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
