import type { LedgerEntry } from '@pawmanac/core/expenses/ledger';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS, ROW_GAP } from '@/constants/tokens';
import { createStyles } from '@/hooks/useTheme';
import { formatTotals } from '@/lib/expenses/display';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

/** The count and the total of `entries`. */
export function EntriesSummary({ entries }: { entries: readonly LedgerEntry[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (entries.length === 0) return null;
  return (
    <Row testID="expense-summary" aria-live="polite" style={styles.summary} isWrapping>
      <Typography variant="label" color="accent">
        {t('expenses.count', { count: entries.length })}
      </Typography>
      <Typography variant="heading" color="accent">
        {formatTotals(entries)}
      </Typography>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    justifyContent: 'space-between',
    padding: ROW_GAP,
    borderRadius: RADIUS.row,
    backgroundColor: colors.tint,
  },
}));
