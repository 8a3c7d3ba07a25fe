import { codeRequestSchema } from '@pawmanac/core/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { TextField } from '../sheets/TextField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Typography } from '../ui/Typography';

interface EmailStepProps {
  label: string;
  hint: string;
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({ label, hint, initialEmail, onSubmit }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { control, submit, submitError, isSubmitting } = useValidatedForm({
    defaultValues: { email: initialEmail },
    definition: { schema: codeRequestSchema },
    onSubmit: ({ email }) => onSubmit(email),
  });
  return (
    <>
      <Typography color="muted">{hint}</Typography>
      <TextField
        control={control}
        name="email"
        label={label}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {submitError ? <Banner tone="danger" message={submitError} /> : null}
      <Button
        label={submitError ? t('actions.retry') : t('signIn.sendCode')}
        onPress={submit}
        isBusy={isSubmitting}
      />
    </>
  );
}
