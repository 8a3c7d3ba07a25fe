import type { ReactNode } from 'react';
import { SPACING } from '@/constants/tokens';
import { ProgressBar } from '../expenses/ProgressBar';
import { Column } from '../ui/Layout';
import { Typography } from '../ui/Typography';

export function TransferProgress({ label, progress }: { label: string; progress: number }): ReactNode {
  return (
    <Column gap={SPACING.sm}>
      <Typography variant="label">{label}</Typography>
      <ProgressBar label={label} fraction={progress} />
    </Column>
  );
}
