import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCollapsedItems } from '@/hooks/useCollapsedItems';
import { usePets } from '@/hooks/useEntities';
import { useStoreSelector } from '@/hooks/useSession';
import { SPECIES_ICONS } from '@/lib/pets/display';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { JoinRow } from '../Shortcuts';

export function SharingSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const members = useStoreSelector((state) => state.account.members);
  const { visibleItems, hiddenCount, expandItems } = useCollapsedItems(usePets());

  function describeMembers(petId: string): string {
    const count = members.filter((member) => member.petId === petId && !member.leftAt).length;
    return count > 1 ? t('sharing.memberCount', { count }) : t('sharing.notShared');
  }

  return (
    <Section title={t('sharing.title')}>
      {visibleItems.map(({ id, name, species }) => (
        <ListRow
          key={id}
          icon={SPECIES_ICONS[species]}
          title={t('sharing.petCarers', { name })}
          caption={describeMembers(id)}
          onPress={() => navigation.navigate('Members', { petId: id })}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          label={t('actions.showMore', { hiddenCount })}
          onPress={expandItems}
          isCompact
        />
      )}
      <JoinRow />
    </Section>
  );
}
