import { codeRequestSchema } from '@pawmanac/core/accounts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { TextField } from '../sheets/TextField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Typography } from '../ui/Typography';

export function EmailStep({
  initialEmail,
  onSubmit,
}: {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { control, submit, submitError, isSubmitting } = useValidatedForm({
    defaultValues: { email: initialEmail },
    definition: { schema: codeRequestSchema },
    onSubmit: ({ email }) => onSubmit(email),
  });
  return (
    <>
      <Typography role="heading" variant="title" color="heading">
        {t('signIn.title')}
      </Typography>
      <Typography color="muted">{t('signIn.emailHint')}</Typography>
      <TextField
        control={control}
        name="email"
        label={t('signIn.email')}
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
