import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePets } from '@/hooks/useEntities';
import { useStoreSelector } from '@/hooks/useSession';
import { SPECIES_ICONS } from '@/lib/pets/display';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { JoinRow } from '../Shortcuts';

export function SharingSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const members = useStoreSelector((state) => state.account.members);

  function describeMembers(petId: string): string {
    const count = members.filter((member) => member.petId === petId && !member.leftAt).length;
    return count > 1 ? t('sharing.memberCount', { count }) : t('sharing.notShared');
  }

  return (
    <Section title={t('sharing.title')}>
      {usePets().map(({ id, name, species }) => (
        <ListRow
          key={id}
          icon={SPECIES_ICONS[species]}
          title={t('sharing.petCarers', { name })}
          caption={describeMembers(id)}
          onPress={() => navigation.navigate('Members', { petId: id })}
        />
      ))}
      <JoinRow />
    </Section>
  );
}
