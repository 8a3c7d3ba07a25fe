import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharingRequest } from '@/hooks/care/useSharingRequest';
import { useAuthorName } from '@/hooks/useMembers';
import { useCloseSheet } from '@/hooks/useOverlays';
import type { SheetProps } from '@/lib/features';
import { offerHandover, removeMember } from '@/services/api/sharing';
import { Sheet } from '../../sheets/Sheet';
import { Button } from '../../ui/Button';
import { Typography } from '../../ui/Typography';

/** What the owner can do about one carer. */
export function MemberSheet({ pet, userId }: SheetProps['member']): ReactNode {
  const { t } = useTranslation();
  const { sendRequest, isBusy } = useSharingRequest();
  const closeSheet = useCloseSheet();
  const names = { name: useAuthorName(userId), pet: pet.name };

  async function offerPet(): Promise<void> {
    const isSent = await sendRequest((api) => offerHandover(api, pet.id, userId), {
      icon: 'home-heart',
      title: t('sharing.handover.confirmTitle', names),
      message: t('sharing.handover.confirmMessage'),
      confirmLabel: t('sharing.handover.send'),
    });
    if (isSent) closeSheet();
  }

  async function removeCarer(): Promise<void> {
    const isSent = await sendRequest((api) => removeMember(api, pet.id, userId), {
      icon: 'account-remove',
      title: t('sharing.removeTitle', names),
      message: t('sharing.removeMessage', names),
      confirmLabel: t('sharing.remove'),
      isDestructive: true,
    });
    if (isSent) closeSheet();
  }

  return (
    <Sheet icon="account" title={names.name}>
      <Typography color="muted">{t('sharing.carerRights')}</Typography>
      <Button
        variant="secondary"
        icon="swap-horizontal"
        label={t('sharing.handover.start')}
        onPress={() => void offerPet()}
        isDisabled={isBusy}
      />
      <Button
        variant="dangerSoft"
        icon="person-remove-outline"
        label={t('sharing.removeCarer')}
        onPress={() => void removeCarer()}
        isDisabled={isBusy}
      />
    </Sheet>
  );
}
