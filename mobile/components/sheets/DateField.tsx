import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { DateInputProps } from '../ui/dateInput/contract';
import { DateInput } from '../ui/dateInput/DateInput';
import { Field, type BoundFieldProps } from './Field';

type DateFieldProps<Values extends FieldValues> = BoundFieldProps<Values> &
  Partial<Pick<DateInputProps, 'mode' | 'isOptional'>>;

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  mode = 'date',
  isOptional,
}: DateFieldProps<Values>): ReactNode {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <DateInput
        label={label}
        mode={mode}
        value={field.value}
        onChange={field.onChange}
        isOptional={isOptional}
        hasError={Boolean(error)}
      />
    </Field>
  );
}
