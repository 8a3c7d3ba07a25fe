import type { ReactNode } from 'react';
import { Column, Row } from './Layout';
import { RoundButton } from './RoundButton';

interface StepAction {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface PeriodStepperProps {
  previous: StepAction;
  next: StepAction;
  variant?: 'hero';
  /** The name of the current period. */
  children: ReactNode;
}

export function PeriodStepper({ previous, next, variant, children }: PeriodStepperProps): ReactNode {
  return (
    <Row>
      <RoundButton variant={variant} icon="chevron-back" {...previous} />
      <Column isFlexible>{children}</Column>
      <RoundButton variant={variant} icon="chevron-forward" {...next} />
    </Row>
  );
}
