import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../ui/SwitchRow';
import type { BoundFieldProps } from './Field';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} isOn={field.value} onChange={field.onChange} />;
}
