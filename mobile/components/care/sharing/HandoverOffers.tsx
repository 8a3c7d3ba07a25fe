import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharingRequest } from '@/hooks/care/useSharingRequest';
import { useEntities } from '@/hooks/useEntities';
import { useAuthorName } from '@/hooks/useMembers';
import { useOverlays } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import { acceptHandover, cancelHandover } from '@/services/api/sharing';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Typography } from '../../ui/Typography';

function OfferCard({ offer }: { offer: Entity<'handover'> }): ReactNode {
  const { t } = useTranslation();
  const { sendRequest, isBusy } = useSharingRequest();
  const { showToast } = useOverlays();
  const petName = useEntities('pet', offer.space)[0]?.name;
  const ownerName = useAuthorName(offer.authorId);

  async function acceptOffer(): Promise<void> {
    if (await sendRequest((api) => acceptHandover(api, offer.space)))
      showToast({ message: t('sharing.handover.accepted', { pet: petName }) });
  }

  return (
    <Card>
      <Column gap={0}>
        <Typography variant="strong">
          {t('sharing.handover.offerTitle', { name: ownerName, pet: petName })}
        </Typography>
        <Typography variant="caption" color="muted">
          {t('sharing.handover.offerMessage')}
        </Typography>
      </Column>
      <Row>
        <Button
          variant="neutral"
          label={t('sharing.handover.decline')}
          onPress={() => void sendRequest((api) => cancelHandover(api, offer.space))}
          isDisabled={isBusy}
          isCompact
          isFlexible
        />
        <Button
          label={t('sharing.handover.accept')}
          onPress={() => void acceptOffer()}
          isDisabled={isBusy}
          isCompact
          isFlexible
        />
      </Row>
    </Card>
  );
}

/** The offers made to this user, for one pet or for all. */
export function HandoverOffers({ petId }: { petId?: string }): ReactNode {
  const userId = useStoreSelector((state) => state.account.user.id);
  return useEntities('handover', petId)
    .filter(({ toUserId }) => toUserId === userId)
    .map((offer) => <OfferCard key={offer.id} offer={offer} />);
}
