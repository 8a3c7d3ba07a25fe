import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardContent } from '@/hooks/health/useCardContent';
import { useOverlays } from '@/hooks/useOverlays';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { CertificateCard } from './CertificateCard';
import { LostPosterCard } from './LostPosterCard';
import { ShareableCard } from './ShareableCard';
import { SitterCard } from './SitterCard';

interface CardSectionProps {
  title: string;
  content: CardContent;
}

export function CertificateSection({ title, content }: CardSectionProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { pet } = content;
  if (pet.neutered) {
    return (
      <ShareableCard title={title}>
        <CertificateCard content={content} />
      </ShareableCard>
    );
  }
  return (
    <>
      <Card>
        <EmptyNotice
          icon="lock"
          title={t('petCards.certificate.unavailableTitle')}
          message={t('petCards.certificate.unavailableMessage', { name: pet.name })}
          action={{ label: t('petCards.certificate.editPet'), onPress: () => openSheet('pet', { pet }) }}
        />
      </Card>
      <Button icon="share-outline" label={t('petCards.share')} onPress={() => undefined} isDisabled />
    </>
  );
}

export function LostPosterSection({ title, content }: CardSectionProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const hasContact = content.details.contact !== '';
  return (
    <>
      <Banner
        tone={hasContact ? 'brand' : 'warning'}
        message={t(hasContact ? 'petCards.lost.hint' : 'petCards.lost.missingContact')}
        action={{
          label: t('petCards.details.edit'),
          onPress: () => openSheet('cardDetails', { petId: content.pet.id, kind: 'lost' }),
        }}
      />
      <ShareableCard title={title}>
        <LostPosterCard content={content} />
      </ShareableCard>
    </>
  );
}

export function SitterSheetSection({ title, content }: CardSectionProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <>
      <Banner
        tone="brand"
        message={t('petCards.sitter.hint')}
        action={{
          label: t('petCards.details.edit'),
          onPress: () => openSheet('cardDetails', { petId: content.pet.id, kind: 'sitter' }),
        }}
      />
      <ShareableCard title={title}>
        <SitterCard content={content} />
      </ShareableCard>
    </>
  );
}
