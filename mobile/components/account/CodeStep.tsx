import { verifyRequestSchema } from '@pawmanac/core/accounts/schemas';
import { LIMITS } from '@pawmanac/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/themes';
import { useValidatedForm } from '@/hooks/forms/useValidatedForm';
import { describeError } from '@/lib/errors';
import { TextField } from '../sheets/TextField';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface CodeStepProps {
  email: string;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail?: () => void;
}

export function CodeStep({
  email,
  submitLabel,
  isDestructive,
  onSubmit,
  onResend,
  onChangeEmail,
}: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const [resendNotice, setResendNotice] = useState<{ tone: Tone; message: string }>();
  const { control, submit, submitError, isSubmitting } = useValidatedForm({
    defaultValues: { email, code: '' },
    definition: { schema: verifyRequestSchema },
    onSubmit: ({ code }) => onSubmit(code),
  });

  function resendCode(): void {
    onResend().then(
      () => setResendNotice({ tone: 'brand', message: t('signIn.resent') }),
      (error: unknown) => setResendNotice({ tone: 'danger', message: describeError(error) }),
    );
  }

  return (
    <>
      <Typography color="muted">
        {t('signIn.codeHint', { digits: LIMITS.signInCodeDigits, email })}
      </Typography>
      <TextField
        control={control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {submitError ? <Banner tone="danger" message={submitError} /> : null}
      {resendNotice && <Banner {...resendNotice} />}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        onPress={submit}
        isBusy={isSubmitting}
      />
      <Column gap={0}>
        <Button variant="plain" label={t('signIn.resend')} onPress={resendCode} isCompact />
        {onChangeEmail && (
          <Button variant="plain" label={t('signIn.changeEmail')} onPress={onChangeEmail} isCompact />
        )}
      </Column>
    </>
  );
}
