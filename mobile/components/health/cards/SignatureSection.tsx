import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CardContent } from '@/hooks/health/useCardContent';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { Field } from '../../sheets/Field';
import { Banner } from '../../ui/Banner';
import { Input } from '../../ui/Input';
import { Column, Row } from '../../ui/Layout';
import { RoundButton } from '../../ui/RoundButton';
import { ShareableCard } from './ShareableCard';
import { SignatureCard } from './SignatureCard';

const MAX_LINE_LENGTH = 100;

export interface SignatureDraft {
  line: string;
  /** Replaces the pet's photo on this card only. */
  photoUri?: string;
}

interface SignatureSectionProps {
  title: string;
  content: CardContent;
  draft: SignatureDraft;
  onChange: (changes: Partial<SignatureDraft>) => void;
}

export function SignatureSection({ title, content, draft, onChange }: SignatureSectionProps): ReactNode {
  const { t } = useTranslation();
  const picker = usePhotoPicker();

  async function choosePhoto(): Promise<void> {
    const [photo] = await picker.pickAttachments('library', 1);
    if (photo) onChange({ photoUri: photo.localUri });
  }

  return (
    <>
      <Field label={t('petCards.signature.line')}>
        <Row>
          <Column isFlexible>
            <Input
              label={t('petCards.signature.line')}
              placeholder={t('petCards.signature.defaultLine')}
              value={draft.line}
              onChangeText={(line) => onChange({ line })}
              maxLength={MAX_LINE_LENGTH}
              enterKeyHint="done"
            />
          </Column>
          <RoundButton
            icon="image-outline"
            label={t('petCards.signature.changePhoto')}
            onPress={() => void choosePhoto()}
            isDisabled={picker.isBusy}
          />
        </Row>
      </Field>
      {picker.problem ? <Banner tone="danger" message={picker.problem} /> : null}
      <ShareableCard title={title}>
        <SignatureCard
          content={{ ...content, photoUri: draft.photoUri ?? content.photoUri }}
          line={draft.line}
        />
      </ShareableCard>
    </>
  );
}
