import { memo, type ReactNode } from 'react';
import { SPACING } from '@/constants/tokens';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  actions?: ReactNode;
  children?: ReactNode;
}

const SectionHeader = memo(function SectionHeader({
  title,
  actions,
}: Omit<SectionProps, 'children'>): ReactNode {
  return (
    <Row>
      <Column isFlexible>
        <Typography role="heading" variant="heading" color="heading">
          {title}
        </Typography>
      </Column>
      {actions}
    </Row>
  );
});

export function Section({ title, actions, children }: SectionProps): ReactNode {
  return (
    <Column gap={SPACING.sm}>
      <SectionHeader title={title} actions={actions} />
      {children}
    </Column>
  );
}
