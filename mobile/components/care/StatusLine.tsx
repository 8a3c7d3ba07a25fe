import type { ReactNode } from 'react';
import type { Tone } from '@/constants/themes';
import { Typography } from '../ui/Typography';

export function StatusLine({ text, tone }: { text: string; tone: Tone }): ReactNode {
  return (
    <Typography variant="label" tone={tone}>
      {text}
    </Typography>
  );
}
