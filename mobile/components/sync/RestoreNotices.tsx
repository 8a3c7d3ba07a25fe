import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreviousDiary } from '@/hooks/sync/usePreviousDiary';
import { useSuspendedPets } from '@/hooks/sync/useSuspendedPets';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { SubjectIconName } from '@/lib/icons';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface NoticeCardProps {
  icon: SubjectIconName;
  title: string;
  message: string;
  children: ReactNode;
}

function NoticeCard({ icon, title, message, children }: NoticeCardProps): ReactNode {
  return (
    <Card>
      <Row>
        <IconBadge icon={icon} tone="warning" />
        <Column isFlexible>
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
        </Column>
      </Row>
      <Typography color="muted">{message}</Typography>
      {children}
    </Card>
  );
}

/** What the user has to decide after the server was restored from a backup. */
export function RestoreNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const previousDiary = usePreviousDiary();
  const suspendedPets = useSuspendedPets();
  return (
    <>
      {previousDiary && (
        <NoticeCard
          icon="backup-restore"
          title={t('recovery.previousDiary.title')}
          message={t('recovery.previousDiary.message', { email: previousDiary.email })}
        >
          <Button
            label={t('recovery.previousDiary.transfer')}
            isBusy={previousDiary.isTransferring}
            onPress={previousDiary.transfer}
          />
          <Button
            variant="dangerSoft"
            label={t('recovery.previousDiary.discard')}
            isDisabled={previousDiary.isTransferring}
            onPress={previousDiary.discard}
          />
        </NoticeCard>
      )}
      {suspendedPets.map(({ id, name, remove }) => (
        <NoticeCard
          key={id}
          icon="account-clock"
          title={t('recovery.suspendedPet.title', { name })}
          message={t('recovery.suspendedPet.message')}
        >
          <Button label={t('sharing.join.title')} onPress={() => navigation.navigate('Join')} />
          <Button variant="neutral" label={t('recovery.suspendedPet.remove')} onPress={remove} />
        </NoticeCard>
      ))}
    </>
  );
}
