import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountActions } from '@/hooks/ownership/useAccountActions';
import { useSession, useStoreSelector } from '@/hooks/useSession';
import { requestDeletionCode } from '@/services/api/account';
import { CodeStep } from '../account/CodeStep';
import { Sheet } from '../sheets/Sheet';
import { Banner } from '../ui/Banner';

export function ConfirmDeletionSheet(): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const email = useStoreSelector((state) => state.account.user.email);
  const { deleteAccount } = useAccountActions();
  return (
    <Sheet icon="account-remove" title={t('deleteAccount.title')}>
      <Banner tone="warning" message={t('deleteAccount.warning')} />
      <CodeStep
        email={email}
        submitLabel={t('deleteAccount.confirm')}
        isDestructive
        onSubmit={deleteAccount}
        onResend={() => requestDeletionCode(api)}
      />
    </Sheet>
  );
}
