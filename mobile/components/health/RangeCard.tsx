import type { ReactNode } from 'react';
import { ROW_GAP, SPACING } from '@/constants/tokens';
import type { SubjectIconName } from '@/lib/icons';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface RangeCardProps {
  icon: SubjectIconName;
  label: string;
  range: string;
  /** Empty notes are left out. */
  notes: readonly (string | undefined)[];
  children?: ReactNode;
}

/** Explains the band on a chart. */
export function RangeCard({ icon, label, range, notes, children }: RangeCardProps): ReactNode {
  return (
    <Card>
      <Row gap={ROW_GAP} align="flex-start">
        <IconBadge icon={icon} />
        <Column gap={SPACING.xxs} isFlexible>
          <Typography variant="overline" color="muted">
            {label}
          </Typography>
          <Typography variant="strong">{range}</Typography>
          {notes.filter(Boolean).map((note) => (
            <Typography key={note} variant="caption" color="muted">
              {note}
            </Typography>
          ))}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
