import type { ReactNode } from 'react';
import { SPACING } from '@/constants/tokens';
import { Column } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';

export function TransferProgress({ label, progress }: { label: string; progress: number }): ReactNode {
  return (
    <Column gap={SPACING.sm}>
      <Typography variant="label">{label}</Typography>
      <ProgressBar label={label} fraction={progress} />
    </Column>
  );
}
