import type { Member } from '@pawmanac/core/accounts/user';
import type { Entity } from '@pawmanac/core/entities/entity';
import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharingRequest } from '@/hooks/care/useSharingRequest';
import { useArePetsLoading } from '@/hooks/pets/usePetActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEntities } from '@/hooks/useEntities';
import { useAuthorName, useIsOwner } from '@/hooks/useMembers';
import { useOverlays } from '@/hooks/useOverlays';
import { useStoreSelector } from '@/hooks/useSession';
import type { ScreenProps } from '@/lib/features';
import { formatInstant, joinDetails } from '@/lib/format';
import { cancelHandover, removeMember } from '@/services/api/sharing';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { ListRow } from '../../ui/ListRow';
import { LoadingRows } from '../../ui/LoadingRows';
import { PageScroll, StackPage } from '../../ui/Page';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { Typography } from '../../ui/Typography';
import { MuteSwitch } from '../MuteSwitch';
import { HandoverOffers } from './HandoverOffers';
import { InviteCard } from './InviteCard';

interface PetProps {
  pet: Entity<'pet'>;
}

function MemberRow({ pet, member: { userId, role, joinedAt } }: PetProps & { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { sendRequest } = useSharingRequest();
  const name = useAuthorName(userId);
  const canManage = useIsOwner(pet.id) && role === 'carer';
  const hasOffer = useEntities('handover', pet.id).some(({ toUserId }) => toUserId === userId);
  return (
    <>
      <ListRow
        icon={role === 'owner' ? 'crown' : 'account-heart'}
        tone={role === 'owner' ? 'food' : 'care'}
        title={name}
        caption={joinDetails([
          t(`sharing.roles.${role}`),
          t('sharing.joinedOn', { date: formatInstant(joinedAt, 'date') }),
        ])}
        onPress={canManage ? () => openSheet('member', { pet, userId }) : undefined}
      />
      {canManage && hasOffer && (
        <Banner
          tone="brand"
          message={t('sharing.handover.waiting', { name })}
          action={{
            label: t('sharing.handover.withdraw'),
            onPress: () => void sendRequest((api) => cancelHandover(api, pet.id)),
          }}
        />
      )}
    </>
  );
}

function LeaveButton({ pet }: PetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sendRequest, isBusy } = useSharingRequest();
  const userId = useStoreSelector((state) => state.account.user.id);

  async function leavePet(): Promise<void> {
    const hasLeft = await sendRequest((api) => removeMember(api, pet.id, userId), {
      icon: 'exit-run',
      title: t('sharing.leaveTitle', { pet: pet.name }),
      message: t('sharing.leaveMessage'),
      confirmLabel: t('sharing.leave'),
      isDestructive: true,
    });
    if (hasLeft) navigation.dispatch(StackActions.popTo('Tabs'));
  }

  return (
    <Button
      variant="dangerSoft"
      icon="exit-outline"
      label={t('sharing.leavePet')}
      onPress={() => void leavePet()}
      isBusy={isBusy}
    />
  );
}

function PetMembers({ pet }: PetProps): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner(pet.id);
  const members = useStoreSelector((state) => state.account.members).filter(
    ({ petId, leftAt }) => petId === pet.id && !leftAt,
  );
  return (
    <>
      <HandoverOffers petId={pet.id} />
      {isOwner && <InviteCard pet={pet} />}
      <Section title={t('sharing.members')}>
        {members.map((member) => (
          <MemberRow key={member.userId} pet={pet} member={member} />
        ))}
        <Typography variant="caption" color="muted">
          {t('sharing.carerRights')}
        </Typography>
      </Section>
      <Card>
        <MuteSwitch targetId={pet.id} label={t('alerts.alertMeForPet', { name: pet.name })} />
      </Card>
      {!isOwner && <LeaveButton pet={pet} />}
    </>
  );
}

export function MembersView({ route }: ScreenProps<'Members'>): ReactNode {
  const { t } = useTranslation();
  const [pet] = useEntities('pet', route.params.petId);
  const isLoading = useArePetsLoading();
  return (
    <StackPage title={t('sharing.title')} details={pet && <Tag icon="paw" label={pet.name} />}>
      <PageScroll>
        {pet && <PetMembers pet={pet} />}
        {!pet && isLoading && <LoadingRows />}
        {!pet && !isLoading && (
          <EmptyNotice icon="paw-off" title={t('pets.missingTitle')} message={t('pets.missingMessage')} />
        )}
      </PageScroll>
    </StackPage>
  );
}
