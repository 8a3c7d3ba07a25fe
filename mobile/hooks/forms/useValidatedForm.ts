import type { InputDefinition } from '@pawmanac/core/entities/definition';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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
  /** True once a submission has taken long enough to show progress. */
  isSubmitting: boolean;
  hasFieldErrors: boolean;
  /** Why `onSubmit` failed, as a sentence. */
  submitError: string | undefined;
}

export type ValidatedForm<Values extends FieldValues> = Submission &
  Pick<UseFormReturn<Values>, 'control' | 'setValue' | 'getValues' | 'reset'>;

/** A local save ends sooner, so its form closes without rendering a spinner. */
const PROGRESS_DELAY_MS = 150;
/** A sheet has slid in by this time. */
const WARM_UP_DELAY_MS = 250;

export function useValidatedForm<Values extends FieldValues, Schema extends z.ZodObject>({
  defaultValues,
  definition,
  toInput = (values) => values,
  onSubmit,
}: FormOptions<Values, Schema>): ValidatedForm<Values> {
  const [submitError, setSubmitError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A ref rather than state, because the second tap of a double tap can come before the next render.
  const isSubmitPending = useRef(false);

  const { control, setValue, getValues, reset, clearErrors, handleSubmit, formState } = useForm<Values>({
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

  // Zod builds a schema's parser on its first use, which would otherwise delay the first save.
  const warmUpSchema = useEffectEvent(() => validateInput(definition, toInput(getValues())));
  useEffect(() => {
    const timer = setTimeout(() => warmUpSchema(), WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const hasFieldErrors = Object.keys(formState.errors).length > 0;
  // `handleSubmit` renders the form at each of its steps, so only invalid values go through it.
  const showFieldErrors = handleSubmit(() => undefined);

  async function submitValues(values: Values): Promise<void> {
    const result = validateInput(definition, toInput(values));
    if (!result.ok) return showFieldErrors();
    if (hasFieldErrors) clearErrors();
    await onSubmit(result.data, values);
  }

  function submit(): void {
    if (isSubmitPending.current) return;
    isSubmitPending.current = true;
    setSubmitError(undefined);
    const progressTimer = setTimeout(() => setIsSubmitting(true), PROGRESS_DELAY_MS);
    submitValues(getValues())
      .catch((error: unknown) => setSubmitError(describeError(error)))
      .finally(() => {
        clearTimeout(progressTimer);
        setIsSubmitting(false);
        isSubmitPending.current = false;
      });
  }

  return {
    control,
    setValue,
    getValues,
    reset,
    submit,
    submitError,
    isSubmitting,
    hasFieldErrors,
  };
}
