import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLedger } from '@/hooks/expenses/useLedger';
import { usePetFilter } from '@/hooks/pets/usePetFilter';
import { useIsHistoryComplete } from '@/hooks/sync/useSyncStatus';
import { usePets } from '@/hooks/useEntities';
import { NoPetsNotice } from '../pets/NoPetsNotice';
import { PetFilter } from '../pets/PetFilter';
import { PauseWhileHidden } from '../shell/PauseWhileHidden';
import { TabPage } from '../shell/TabPage';
import { PageScroll } from '../ui/Page';
import { ExpenseBrowser } from './ExpenseBrowser';

function ExpensesContent(): ReactNode {
  const petCount = usePets().length;
  const entryCount = useLedger().length;
  const isHistoryComplete = useIsHistoryComplete();
  const [petId, setPetId] = usePetFilter();
  return isHistoryComplete && petCount === 0 && entryCount === 0 ? (
    <PageScroll>
      <NoPetsNotice />
    </PageScroll>
  ) : (
    <ExpenseBrowser petId={petId} petFilter={<PetFilter petId={petId} onChange={setPetId} />} />
  );
}

export function ExpensesView(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabPage title={t('expenses.title')}>
      <PauseWhileHidden>
        <ExpensesContent />
      </PauseWhileHidden>
    </TabPage>
  );
}

export function PetExpensesTab({ pet }: { pet: Entity<'pet'> }): ReactNode {
  return <ExpenseBrowser petId={pet.id} />;
}
