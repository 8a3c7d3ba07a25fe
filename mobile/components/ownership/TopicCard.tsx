import type { ReactNode } from 'react';
import type { Tone } from '@/constants/themes';
import { ROW_GAP } from '@/constants/tokens';
import type { SubjectIconName } from '@/lib/icons';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface TopicCardProps {
  icon: SubjectIconName;
  tone?: Tone;
  title: string;
  text: string;
  children?: ReactNode;
}

export function TopicCard({ icon, tone, title, text, children }: TopicCardProps): ReactNode {
  return (
    <Card>
      <Row gap={ROW_GAP}>
        <IconBadge icon={icon} tone={tone} />
        <Column isFlexible>
          <Typography role="heading" variant="heading" color="heading">
            {title}
          </Typography>
        </Column>
      </Row>
      <Typography color="muted">{text}</Typography>
      {children}
    </Card>
  );
}
