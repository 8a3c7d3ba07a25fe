import type { ReactNode } from 'react';
import { SPACING } from '@/constants/tokens';
import { Column } from '../ui/Layout';
import { Typography } from '../ui/Typography';

/** Renders nothing without a `value`. */
export function DrugFact({ label, value }: { label: string; value: string | undefined }): ReactNode {
  if (!value) return null;
  return (
    <Column gap={SPACING.xxs}>
      <Typography variant="overline" color="muted">
        {label}
      </Typography>
      <Typography selectable>{value}</Typography>
    </Column>
  );
}
