import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/useOverlays';
import { useSession } from '@/hooks/useSession';
import { describeError } from '@/lib/errors';
import { requestDeletionCode } from '@/services/api/account';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { PageScroll, StackPage } from '../ui/Page';
import { Typography } from '../ui/Typography';
import { ExportCard } from './ExportCard';
import { SharedPetsCard } from './SharedPetsCard';
import { TopicCard } from './TopicCard';

export function DeleteAccountView(): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const { openSheet } = useOverlays();
  const [{ isSending, error }, setRequest] = useState<{ isSending?: boolean; error?: string }>({});

  async function sendCode(): Promise<void> {
    setRequest({ isSending: true });
    try {
      await requestDeletionCode(api);
      setRequest({});
      openSheet('confirmAccountDeletion', {});
    } catch (cause) {
      setRequest({ error: describeError(cause) });
    }
  }

  return (
    <StackPage title={t('deleteAccount.title')}>
      <PageScroll>
        <ExportCard title={t('deleteAccount.exportTitle')} />
        <SharedPetsCard />
        <TopicCard
          icon="account-remove"
          tone="danger"
          title={t('deleteAccount.finalTitle')}
          text={t('deleteAccount.erased')}
        >
          <Typography color="muted">{t('deleteAccount.kept')}</Typography>
          {error ? <Banner tone="danger" message={error} /> : null}
          <Button
            variant="dangerSoft"
            label={t('deleteAccount.sendCode')}
            onPress={() => void sendCode()}
            isBusy={isSending}
          />
        </TopicCard>
      </PageScroll>
    </StackPage>
  );
}
