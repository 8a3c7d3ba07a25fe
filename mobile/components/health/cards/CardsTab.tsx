import type { Entity } from '@pawmanac/core/entities/entity';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardContent } from '@/hooks/health/useCardContent';
import { useOverlays } from '@/hooks/useOverlays';
import { Chip, ChipGroup } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { PageScroll } from '../../ui/Page';
import { CertificateSection, LostPosterSection, SitterSheetSection } from './CardSections';
import { IdentityCard } from './IdentityCard';
import { ShareableCard } from './ShareableCard';
import { SignatureSection, type SignatureDraft } from './SignatureSection';

const CARD_KINDS = ['identity', 'signature', 'certificate', 'lost', 'sitter'] as const;

export function CardsTab({ pet }: { pet: Entity<'pet'> }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const content = useCardContent(pet);
  const [kind, setKind] = useState<(typeof CARD_KINDS)[number]>('identity');
  // Held here, so that it survives a look at another card.
  const [signatureDraft, setSignatureDraft] = useState<SignatureDraft>({ line: '' });
  const title = `${pet.name} ${t(`petCards.kinds.${kind}`)}`;

  return (
    <PageScroll>
      <ListRow
        icon="file-document"
        tone="care"
        title={t('vetReport.title')}
        caption={t('vetReport.caption')}
        onPress={() => openSheet('vetReport', { pet })}
      />
      <ChipGroup label={t('petCards.kind')} role="radiogroup">
        {CARD_KINDS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`petCards.kinds.${option}`)}
            icon={option === 'certificate' && !pet.neutered ? 'lock' : undefined}
            isSelected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </ChipGroup>
      {kind === 'identity' && (
        <ShareableCard title={title}>
          <IdentityCard content={content} />
        </ShareableCard>
      )}
      {kind === 'signature' && (
        <SignatureSection
          title={title}
          content={content}
          draft={signatureDraft}
          onChange={(changes) => setSignatureDraft((draft) => ({ ...draft, ...changes }))}
        />
      )}
      {kind === 'certificate' && <CertificateSection title={title} content={content} />}
      {kind === 'lost' && <LostPosterSection title={title} content={content} />}
      {kind === 'sitter' && <SitterSheetSection title={title} content={content} />}
    </PageScroll>
  );
}
