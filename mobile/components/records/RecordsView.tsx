import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePetFilter } from '@/hooks/pets/usePetFilter';
import { usePets } from '@/hooks/useEntities';
import { NoPetsNotice } from '../pets/NoPetsNotice';
import { PetFilter } from '../pets/PetFilter';
import { PauseWhileHidden } from '../shell/PauseWhileHidden';
import { TabPage } from '../shell/TabPage';
import { TimelineBrowser } from '../timeline/TimelineBrowser';
import { PageScroll } from '../ui/Page';

function RecordsContent(): ReactNode {
  const hasPets = usePets().length > 0;
  const [petId, setPetId] = usePetFilter();
  return hasPets ? (
    <TimelineBrowser petId={petId} petFilter={<PetFilter petId={petId} onChange={setPetId} />} />
  ) : (
    <PageScroll>
      <NoPetsNotice />
    </PageScroll>
  );
}

export function RecordsView(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabPage title={t('records.title')}>
      <PauseWhileHidden>
        <RecordsContent />
      </PauseWhileHidden>
    </TabPage>
  );
}

export function PetRecordsTab({ pet }: { pet: Entity<'pet'> }): ReactNode {
  return <TimelineBrowser petId={pet.id} />;
}
