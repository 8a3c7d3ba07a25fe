import type { ReactNode } from 'react';
import { SPACING } from '@/constants/tokens';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, actions, children }: SectionProps): ReactNode {
  return (
    <Column gap={SPACING.sm}>
      <Row>
        <Column isFlexible>
          <Typography role="heading" variant="heading" color="heading">
            {title}
          </Typography>
        </Column>
        {actions}
      </Row>
      {children}
    </Column>
  );
}
