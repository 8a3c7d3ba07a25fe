import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountActions } from '@/hooks/ownership/useAccountActions';
import { useCloseSheet } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { requestEmailChangeCode } from '@/services/api/account';
import { RequestError } from '@/services/api/client';
import { CodeStep } from '../account/CodeStep';
import { EmailStep } from '../account/EmailStep';
import { Sheet } from '../sheets/Sheet';
import { Banner } from '../ui/Banner';

interface Step {
  email: string;
  isCodeSent?: boolean;
  /** Known only after the code, so that nobody can probe which addresses have accounts. */
  isTaken?: boolean;
}

export function ChangeEmailSheet(): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const closeSheet = useCloseSheet();
  const { changeEmail } = useAccountActions();
  const [{ email, isCodeSent, isTaken = false }, setStep] = useState<Step>({ email: '' });

  async function sendCode(address: string): Promise<void> {
    await requestEmailChangeCode(api, address);
    setStep({ email: address, isCodeSent: true });
  }

  async function submitCode(code: string): Promise<void> {
    try {
      await changeEmail(email, code);
      closeSheet();
    } catch (error) {
      if (error instanceof RequestError && error.code === 'conflict') setStep({ email, isTaken: true });
      else throw error;
    }
  }

  return (
    <Sheet icon="email-edit" title={t('changeEmail.title')}>
      {isTaken && <Banner tone="danger" message={t('changeEmail.taken', { email })} />}
      {isCodeSent ? (
        <CodeStep
          email={email}
          submitLabel={t('changeEmail.title')}
          onSubmit={submitCode}
          onResend={() => sendCode(email)}
          onChangeEmail={() => setStep({ email })}
        />
      ) : (
        <EmailStep
          label={t('changeEmail.newEmail')}
          hint={t('changeEmail.hint')}
          initialEmail={email}
          onSubmit={sendCode}
        />
      )}
    </Sheet>
  );
}
