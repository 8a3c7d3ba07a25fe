import type { InputDefinition } from '@pawmanac/core/entities/definition';
import { useRef, useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeError } from '@/lib/errors';
import { validateInput } from '@/lib/forms/validation';

export interface FormOptions<Values extends FieldValues, Schema extends z.ZodObject> {
  defaultValues: Values;
  definition: InputDefinition<Schema>;
  /** Converts typed text to the schema's input. An error shows at the form field with the same name. */
  toInput?: (values: Values) => unknown;
  onSubmit: (data: z.output<Schema>, values: Values) => Promise<void>;
}

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  hasFieldErrors: boolean;
  /** Why `onSubmit` failed, as a sentence. */
  submitError: string | undefined;
}

export type ValidatedForm<Values extends FieldValues> = Submission &
  Pick<UseFormReturn<Values>, 'control' | 'setValue' | 'getValues' | 'reset'>;

export function useValidatedForm<Values extends FieldValues, Schema extends z.ZodObject>({
  defaultValues,
  definition,
  toInput = (values) => values,
  onSubmit,
}: FormOptions<Values, Schema>): ValidatedForm<Values> {
  const [submitError, setSubmitError] = useState<string>();
  // A ref rather than state, because the second tap of a double tap can come before the next render.
  const isSubmitPending = useRef(false);

  const { control, setValue, getValues, reset, handleSubmit, formState } = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver(values) {
      const result = validateInput(definition, toInput(values));
      if (result.ok) return { values, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const { field, message } of result.problems)
        if (!get(errors, field)) set(errors, field, { type: 'validate', message });
      return { values: {}, errors };
    },
  });

  async function submitValues(values: Values): Promise<void> {
    const result = validateInput(definition, toInput(values));
    if (result.ok) await onSubmit(result.data, values);
  }

  function submit(): void {
    if (isSubmitPending.current) return;
    isSubmitPending.current = true;
    setSubmitError(undefined);
    handleSubmit(submitValues)()
      .catch((error: unknown) => setSubmitError(describeError(error)))
      .finally(() => (isSubmitPending.current = false));
  }

  return {
    control,
    setValue,
    getValues,
    reset,
    submit,
    submitError,
    isSubmitting: formState.isSubmitting,
    hasFieldErrors: Object.keys(formState.errors).length > 0,
  };
}
