import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../ui/Input';
import { Field, type BoundFieldProps } from './Field';

type TextFieldProps<Values extends FieldValues> = BoundFieldProps<Values> & InputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={inputProps.label} hint={hint} error={error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
      />
    </Field>
  );
}

/** Holds text; the form's `toInput` reads it with `parseNumberField`. */
export function NumberField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField inputMode="decimal" {...props} />;
}
