import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePetNameLookup } from '@/hooks/expenses/useLedger';
import { useStoreSelector } from '@/hooks/useSession';
import { Banner } from '../ui/Banner';

/** Names the other members who will see a portion of an expense for `petIds`. */
export function AudienceNotice({ petIds }: { petIds: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { user, members } = useStoreSelector((state) => state.account);
  const getPetName = usePetNameLookup();
  const sentences = petIds.flatMap((petId) => {
    const names = members
      .filter((member) => member.petId === petId && member.userId !== user.id && !member.leftAt)
      .map(({ displayName }) => displayName || t('authors.unnamed'));
    if (names.length === 0) return [];
    return t('expenses.audience.shared', {
      names: names.join(t('expenses.nameSeparator')),
      pet: getPetName(petId),
    });
  });
  if (sentences.length === 0) return <Banner message={t('expenses.audience.private')} />;
  return <Banner tone="measure" message={[...sentences, t('expenses.audience.sharedFields')].join(' ')} />;
}
